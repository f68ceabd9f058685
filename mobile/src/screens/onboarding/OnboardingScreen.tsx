import type { ReactElement } from 'react';
import { UnsavedChangesSheet } from '../../components/profile/UnsavedChangesSheet';
import {
  Button,
  ErrorText,
  FormScreen,
  PageIntro,
  ProgressBar,
  TextButton,
  useAnnouncement,
} from '../../components/ui';
import { useIsOnboarding } from '../../hooks/useIsOnboarding';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useMemoryFacts } from '../../queries/memory';
import { useBackOverride } from '../shared/useBackOverride';
import { InterestsStep } from './InterestsStep';
import { PersonalityStep } from './PersonalityStep';
import { useOnboardingForm } from './useOnboardingForm';
import { WorkStep } from './WorkStep';

const STEPS = [
  {
    title: 'What do you enjoy?',
    description: 'Pick a few, at work or outside it. You can change them any time.',
    Fields: InterestsStep,
  },
  {
    title: 'A little about you',
    description: 'Share only what you want to. Your age never changes what we suggest.',
    Fields: PersonalityStep,
  },
  {
    title: 'Your work so far',
    description: 'Unpaid work counts too, like volunteering or caring for family.',
    Fields: WorkStep,
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const isOnboarding = useIsOnboarding();
  const isOffline = !useIsOnline();
  const facts = useMemoryFacts().data ?? [];
  const { openSheet, getSheetProps } = useSheets<'unsavedChanges'>();
  const { form, stepIndex, showNextStep, showPreviousStep, submit, isSubmitting, formError } =
    useOnboardingForm();

  const { title, description, Fields } = STEPS[stepIndex] ?? STEPS[0];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  useAnnouncement(`${stepLabel}. ${title}`);

  // The first run has no previous screen: Android's back button only moves the app to the background.
  const isExitGuarded = form.formState.isDirty && !isOnboarding;
  const onBack = useBackOverride(
    !isFirstStep || isExitGuarded,
    isFirstStep ? () => openSheet('unsavedChanges') : showPreviousStep,
  );

  return (
    <FormScreen
      contentKey={stepIndex}
      isOffline={isOffline}
      hasBackButton={!isFirstStep || !isOnboarding}
      onBack={onBack}
      center={<ProgressBar label={stepLabel} value={stepIndex + 1} max={STEPS.length} />}
      action={
        <TextButton
          label={isOnboarding ? 'Skip' : 'Done'}
          variant="body"
          isDisabled={isSubmitting || isOffline}
          onPress={submit}
        />
      }
      footer={
        <>
          <ErrorText message={formError} className="text-center" />
          <Button
            label={isLastStep ? 'Finish' : 'Continue'}
            isLoading={isSubmitting}
            isDisabled={isLastStep && isOffline}
            onPress={isLastStep ? submit : showNextStep}
          />
        </>
      }
    >
      <PageIntro title={title} description={description} />
      <Fields form={form} facts={facts} />
      <UnsavedChangesSheet
        {...getSheetProps('unsavedChanges')}
        isOffline={isOffline}
        onSave={submit}
      />
    </FormScreen>
  );
}
