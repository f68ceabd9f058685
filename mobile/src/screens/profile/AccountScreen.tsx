import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function AccountScreen(): ReactElement {
  return <StackScreen title="Account" />;
}
