import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SalaryField } from '../../../components/profile/SalaryField';
import { SheetForm } from '../../../components/profile/SheetForm';
import { ATTRIBUTE_DETAILS, buildTypedFactRequest } from '../../../domain/factAttributes';
import { formatDollars } from '../../../domain/salary';
import { useFactForm, type FactFormProps } from './useFactForm';

export function SalaryFactForm(props: FactFormProps): ReactElement {
  const savedSalary = props.fact ? formatDollars(Number(props.fact.value)) : '';
  const form = useForm({ defaultValues: { value: savedSalary } });
  const formState = useFactForm(props, form, ({ value }) =>
    buildTypedFactRequest('minSalary', value),
  );
  return (
    <SheetForm title={ATTRIBUTE_DETAILS.minSalary.title} {...formState}>
      <SalaryField
        control={form.control}
        name="value"
        rules={{ required: 'Enter an amount.' }}
        autoFocus
        onSubmitEditing={formState.onSubmit}
      />
    </SheetForm>
  );
}
