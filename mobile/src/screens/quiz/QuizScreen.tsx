import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function QuizScreen(): ReactElement {
  return <StackScreen title="Interest quiz" />;
}
