import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Markdown } from '../../components/conversation/Markdown';
import { TypingIndicator } from '../../components/conversation/TypingIndicator';
import { closeOpenMarkers } from '../../domain/markdown';
import { useSession } from '../../stores/sessionContext';
import { useConversationContext } from './conversationContext';

/** The only subscriber to streamed text, so a token renders no other component. */
export function PendingReply({ userMessageId }: { userMessageId: string }): ReactElement {
  const { counselorName, messageMenu } = useConversationContext();
  const { replyStreamStore } = useSession().stores;
  const text = useStore(replyStreamStore, ({ texts }) => texts[userMessageId] ?? '');
  const isStreamOpen = useStore(replyStreamStore, ({ openStreams }) =>
    Object.values(openStreams).some((stream) => stream?.messageId === userMessageId),
  );
  const markdown = closeOpenMarkers(text);

  return (
    <View aria-busy className="gap-3">
      {markdown ? <Markdown text={markdown} onLinkPress={messageMenu.openLink} /> : null}
      {(!markdown || !isStreamOpen) && <TypingIndicator label={`${counselorName} is replying`} />}
    </View>
  );
}
