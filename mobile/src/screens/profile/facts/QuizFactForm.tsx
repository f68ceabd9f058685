import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SheetForm } from '../../../components/profile/SheetForm';
import { InterestChart } from '../../../components/quiz/InterestChart';
import { ATTRIBUTE_DETAILS } from '../../../domain/factAttributes';
import { getInterestScores } from '../../../domain/interestScores';
import type { FactFormProps } from './useFactForm';

/** The scores change only by retaking the quiz. */
export function QuizFactForm({ fact, onClose, onDelete }: FactFormProps): ReactElement {
  const scores = getInterestScores(fact);
  return (
    <SheetForm
      title={ATTRIBUTE_DETAILS.interestScores.title}
      submitLabel="Open the quiz"
      hasUnsavedChanges={false}
      onSubmit={() => {
        onClose();
        router.navigate('/quiz');
      }}
      onDelete={onDelete}
    >
      {scores && <InterestChart scores={scores} />}
    </SheetForm>
  );
}
