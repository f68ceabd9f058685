import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function ConversationScreen(): ReactElement {
  return <StackScreen title="Conversation" />;
}
