import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AttributePicker } from '../../../components/profile/AttributePicker';
import { SheetForm } from '../../../components/profile/SheetForm';
import { ListGroup, RadioRow } from '../../../components/ui';
import {
  ATTRIBUTE_DETAILS,
  buildTypedFactRequest,
  listAttributeOptions,
  type PickerAttribute,
} from '../../../domain/factAttributes';
import { useFactForm, type FactFormProps } from './useFactForm';

export function PickerFactForm({
  attribute,
  ...props
}: FactFormProps & { attribute: PickerAttribute }): ReactElement {
  const savedValue = props.fact?.value ?? null;
  const form = useForm({ defaultValues: { value: savedValue } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'value',
    rules: { validate: (value) => value !== null || 'Pick an answer first.' },
  });
  const formState = useFactForm(props, form, ({ value }) =>
    buildTypedFactRequest(attribute, value),
  );

  return (
    <SheetForm
      title={ATTRIBUTE_DETAILS[attribute].title}
      {...formState}
      formError={fieldState.error?.message ?? formState.formError}
    >
      {attribute === 'region' ? (
        <ListGroup>
          <AttributePicker attribute="region" value={field.value} onSelect={field.onChange} />
        </ListGroup>
      ) : (
        <ListGroup role="radiogroup">
          {listAttributeOptions(attribute, savedValue).map(({ value, label }) => (
            <RadioRow
              key={label}
              title={label}
              isChecked={value === field.value}
              onSelect={() => field.onChange(value)}
            />
          ))}
        </ListGroup>
      )}
    </SheetForm>
  );
}
