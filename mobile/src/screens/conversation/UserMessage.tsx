import type { ReactElement } from 'react';
import { MessageFrame } from '../../components/conversation/MessageFrame';
import { Text } from '../../components/ui';
import type { Message } from '../../generated/api';
import { useConversationContext } from './conversationContext';

export function UserMessage({ id, text }: Pick<Message, 'id' | 'text'>): ReactElement {
  const { messageMenu } = useConversationContext();
  const menuTarget = { id, text, role: 'user' } as const;
  return (
    <MessageFrame
      label={`You said: ${text}`}
      actions={messageMenu.listActions(menuTarget)}
      onLongPress={() => messageMenu.openActions(menuTarget)}
      className="mt-1 max-w-[86%] self-end rounded-card bg-fill px-4 py-3"
    >
      <Text>{text}</Text>
    </MessageFrame>
  );
}
