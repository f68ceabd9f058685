import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function CompareScreen(): ReactElement {
  return <StackScreen title="Compare" />;
}
