import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { RememberedFacts } from '../../components/onboarding/RememberedFacts';
import { TagPicker } from '../../components/onboarding/TagPicker';
import { ErrorText, FormTextField, ListGroup, SectionHeader } from '../../components/ui';
import { excludeRememberedTags, TRAIT_TAGS } from '../../domain/onboarding';
import { getLengthError } from '../../domain/textLength';
import { limits } from '../../generated/limits';
import { AttributeField } from './AttributeField';
import type { StepProps } from './useOnboardingForm';

const MAX_TRAIT_COUNT = limits.OnboardingRequest.personalityTraits.maxItems;
const MAX_TEXT_LENGTH = limits.OnboardingRequest.personalityText.maxLength;

export function PersonalityStep({ form, facts }: StepProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'personalityTraits' });
  const personalityFacts = facts.filter(({ category }) => category === 'personality');
  const traitCount = field.value.length;
  return (
    <>
      <ListGroup>
        <AttributeField form={form} facts={facts} attribute="ageBand" />
        <AttributeField form={form} facts={facts} attribute="region" />
        <AttributeField form={form} facts={facts} attribute="educationLevel" />
      </ListGroup>
      <SectionHeader
        title="What are you like?"
        subtitle={
          traitCount === 0
            ? `Pick up to ${MAX_TRAIT_COUNT}.`
            : `${traitCount} of ${MAX_TRAIT_COUNT} picked.`
        }
      />
      <RememberedFacts facts={personalityFacts} />
      <View className="gap-4">
        <TagPicker
          label="Traits"
          tags={excludeRememberedTags(TRAIT_TAGS, personalityFacts)}
          selectedTags={field.value}
          maxSelectedCount={MAX_TRAIT_COUNT}
          onChange={field.onChange}
        />
        <ErrorText message={fieldState.error?.message} />
        <FormTextField
          control={form.control}
          name="personalityText"
          rules={{
            validate: (_, values) => getLengthError(values.personalityText, MAX_TEXT_LENGTH),
          }}
          label="Or in your own words"
          placeholder="I do my best work in a small team"
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          autoFocus={form.formState.errors.personalityText !== undefined}
        />
      </View>
    </>
  );
}
