import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui';

export function ChatScreen(): ReactElement {
  return <TabScreen title="Chat" />;
}
