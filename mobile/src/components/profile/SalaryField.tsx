import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../ui';

/** The server parses the text. A number pad has no letters, so it could not type "60k". */
export function SalaryField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Minimum salary"
      placeholder="Like 60k or $60,000"
      hint="In US dollars a year. We won’t suggest careers that usually pay less."
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
