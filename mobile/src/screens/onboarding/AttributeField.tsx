import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AttributePicker } from '../../components/profile/AttributePicker';
import { ErrorText } from '../../components/ui';
import { findTypedFact, type PickerAttribute } from '../../domain/factAttributes';
import type { StepProps } from './useOnboardingForm';

/** Shows the remembered value until the user picks another. Only the new pick can be cleared. */
export function AttributeField({
  form,
  facts,
  attribute,
}: StepProps & { attribute: PickerAttribute }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: attribute });
  return (
    <View className="bg-fill">
      <AttributePicker
        attribute={attribute}
        value={field.value ?? findTypedFact(facts, attribute)?.value ?? null}
        onSelect={field.onChange}
        onClear={field.value === null ? undefined : () => field.onChange(null)}
      />
      <ErrorText message={fieldState.error?.message} className="px-4 pb-3" />
    </View>
  );
}
