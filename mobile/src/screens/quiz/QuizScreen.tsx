import type { ReactElement } from 'react';
import { QuizQuestion } from './QuizQuestion';
import { QuizResult } from './QuizResult';
import { useQuizResult } from './useQuizResult';

export function QuizScreen(): ReactElement {
  const result = useQuizResult();
  return result ? <QuizResult {...result} /> : <QuizQuestion />;
}
