import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ArchivedScreen(): ReactElement {
  return <StackScreen title="Archived" />;
}
