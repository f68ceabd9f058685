import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ChangePasswordScreen(): ReactElement {
  return <StackScreen title="Change password" />;
}
