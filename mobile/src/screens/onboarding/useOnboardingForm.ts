import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useGoBack } from '../../components/ui';
import {
  buildOnboardingRequest,
  EMPTY_ONBOARDING_VALUES,
  FIELD_NAMES_BY_STEP,
  listStepErrors,
  type OnboardingValues,
} from '../../domain/onboarding';
import type { MemoryFact } from '../../generated/api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnboarding } from '../../hooks/useIsOnboarding';
import { useCompleteOnboarding } from '../../queries/memory';

export interface StepProps {
  form: UseFormReturn<OnboardingValues>;
  /** Everything that memory already holds. */
  facts: MemoryFact[];
}

interface OnboardingForm extends ReturnType<typeof useFormSubmit> {
  form: UseFormReturn<OnboardingValues>;
  stepIndex: number;
  /** Stays on the current step when one of its fields is invalid. */
  showNextStep: () => Promise<void>;
  showPreviousStep: () => void;
}

/** One form spans all steps, and `submit` saves it from any of them. */
export function useOnboardingForm(): OnboardingForm {
  const isOnboarding = useIsOnboarding();
  const goBack = useGoBack();
  const completeOnboarding = useCompleteOnboarding();
  const form = useForm({ defaultValues: EMPTY_ONBOARDING_VALUES, mode: 'onChange' });
  const [stepIndex, setStepIndex] = useState(0);

  async function saveValues(values: OnboardingValues): Promise<void> {
    try {
      await completeOnboarding.mutateAsync(buildOnboardingRequest(values), {
        // The route guards close the first run. This callback is skipped once the screen unmounts.
        onSuccess: isOnboarding ? undefined : goBack,
      });
    } catch (error) {
      const stepErrors = listStepErrors(error);
      if (!stepErrors[0]) throw error;
      stepErrors.forEach(({ fieldName, message }) => form.setError(fieldName, { message }));
      setStepIndex(stepErrors[0].stepIndex);
    }
  }

  return {
    ...useFormSubmit(form, saveValues),
    form,
    stepIndex,
    async showNextStep() {
      const isValid = await form.trigger(FIELD_NAMES_BY_STEP[stepIndex], { shouldFocus: true });
      if (isValid) setStepIndex(stepIndex + 1);
    },
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
