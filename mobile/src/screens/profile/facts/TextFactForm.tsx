import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { SheetForm } from '../../../components/profile/SheetForm';
import { CheckboxRow, Chip, ChipGroup, FormTextField, ListGroup } from '../../../components/ui';
import { FACT_CATEGORIES, FACT_CATEGORY_LABELS } from '../../../domain/facts';
import { getLengthError } from '../../../domain/textLength';
import type { FactCategory } from '../../../generated/api';
import { limits } from '../../../generated/limits';
import { useFactForm, type FactFormProps } from './useFactForm';

const PLACEHOLDERS: Record<FactCategory, string> = {
  interests: 'Like “loves hiking”',
  goals: 'Like “wants to lead a team”',
  experience: 'Like “camp counselor, 2 years”',
  skills: 'Like “good with spreadsheets”',
  personality: 'Like “calm under pressure”',
  demographics: 'Like “military veteran”',
};

function getTextError(text: string): string | undefined {
  if (text.trim() === '') return 'Enter something to remember.';
  return getLengthError(text, limits.CreateFactRequest.text.maxLength);
}

export function TextFactForm(props: FactFormProps): ReactElement {
  const { text = '', category = 'interests', isDislike = false } = props.fact ?? {};
  const form = useForm({ defaultValues: { text, category, isDislike } });
  const { control } = form;
  const categoryField = useController({ control, name: 'category' }).field;
  const dislikeField = useController({ control, name: 'isDislike' }).field;
  const formState = useFactForm(props, form, (values) => ({ ...values, text: values.text.trim() }));

  return (
    <SheetForm title={props.fact ? 'Edit memory' : 'Add to memory'} {...formState}>
      <View className="gap-3">
        <FormTextField
          control={control}
          name="text"
          rules={{ validate: getTextError }}
          label="What to remember"
          placeholder={PLACEHOLDERS[categoryField.value]}
          multiline
          autoFocus={!props.fact}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <ChipGroup label="Category">
          {FACT_CATEGORIES.map((value) => (
            <Chip
              key={value}
              variant="filter"
              label={FACT_CATEGORY_LABELS[value]}
              isSelected={value === categoryField.value}
              onPress={() => categoryField.onChange(value)}
            />
          ))}
        </ChipGroup>
        <ListGroup>
          <CheckboxRow
            title="This is a dislike"
            subtitle="We’ll steer suggestions away from it."
            isChecked={dislikeField.value}
            onChange={dislikeField.onChange}
          />
        </ListGroup>
      </View>
    </SheetForm>
  );
}
