import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { INTEREST_ICONS } from '../../components/onboarding/interestIcons';
import { RememberedFacts } from '../../components/onboarding/RememberedFacts';
import { TagPicker } from '../../components/onboarding/TagPicker';
import { ErrorText, FormTextField, ListGroup, TextButton } from '../../components/ui';
import {
  excludeRememberedTags,
  getInterestsError,
  INTEREST_TAGS,
  mergeInterests,
} from '../../domain/onboarding';
import { limits } from '../../generated/limits';
import { QuizRow } from '../quiz/QuizRow';
import type { StepProps } from './useOnboardingForm';

export function InterestsStep({ form, facts }: StepProps): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'interests' });
  const draft = useWatch({ control, name: 'interestDraft' });
  const interestFacts = facts.filter(
    ({ category, attribute }) => category === 'interests' && !attribute,
  );

  async function addDraft(): Promise<void> {
    if (!(await form.trigger('interestDraft'))) return;
    field.onChange(mergeInterests(field.value, draft));
    form.resetField('interestDraft');
  }

  return (
    <>
      <RememberedFacts facts={interestFacts} />
      <View className="gap-4">
        <TagPicker
          label="Interests"
          tags={excludeRememberedTags(INTEREST_TAGS, interestFacts)}
          icons={INTEREST_ICONS}
          selectedTags={field.value}
          maxSelectedCount={limits.OnboardingRequest.interests.maxItems}
          onChange={field.onChange}
        />
        <ErrorText message={fieldState.error?.message} />
        <FormTextField
          control={control}
          name="interestDraft"
          rules={{
            validate: (_, values) =>
              getInterestsError(mergeInterests(values.interests, values.interestDraft)),
          }}
          label="Add your own"
          isLabelInline
          icon={Plus}
          enterKeyHint="done"
          onSubmitEditing={addDraft}
          trailing={
            draft.trim() !== '' && <TextButton label="Add" color="primary" onPress={addDraft} />
          }
        />
        <ListGroup>
          <QuizRow
            invitation={{ title: 'Not sure yet?', subtitle: 'Take the 3-minute interest quiz' }}
          />
        </ListGroup>
      </View>
    </>
  );
}
