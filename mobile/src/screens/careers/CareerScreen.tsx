import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function CareerScreen(): ReactElement {
  return <StackScreen title="Career" />;
}
