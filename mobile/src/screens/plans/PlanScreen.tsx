import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function PlanScreen(): ReactElement {
  return <StackScreen title="Plan" />;
}
