import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConversationSkeleton } from '../../components/conversation/ConversationSkeleton';
import { Greeting } from '../../components/conversation/Greeting';
import { MessageList } from '../../components/conversation/MessageList';
import { Chip, QueryStatus, ScreenScrollView, Tag } from '../../components/ui';
import type { MessageRow } from '../../domain/messageRows';
import type { Counselor } from '../../generated/api';
import type { MessageRows } from '../../hooks/useMessageRows';
import { loadNextPage } from '../../queries/pagination';
import { CompleteReply } from './CompleteReply';
import { useConversationContext } from './conversationContext';
import { FailedReply } from './FailedReply';
import { PendingReply } from './PendingReply';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { UserMessage } from './UserMessage';

function renderRow(row: MessageRow): ReactElement {
  switch (row.type) {
    case 'userMessage':
      return <UserMessage id={row.messageId} text={row.text} />;
    case 'pendingReply':
      return <PendingReply userMessageId={row.userMessageId} />;
    case 'failedReply':
      return <FailedReply request={row.request} isSent={row.isSent} />;
    case 'reply':
      return <CompleteReply message={row.message} />;
  }
}

interface ConversationMessagesProps extends Pick<MessageRows, 'rows' | 'messagesQuery'> {
  counselor: Counselor | undefined;
}

export function ConversationMessages({
  rows,
  messagesQuery,
  counselor,
}: ConversationMessagesProps): ReactElement {
  const { canSend, sendMessage } = useConversationContext();
  useReplyAnnouncement(rows);
  const status = (
    <QueryStatus query={messagesQuery} subject="messages" skeleton={<ConversationSkeleton />} />
  );

  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        {status}
        {messagesQuery.data && counselor && (
          <Greeting
            counselor={counselor}
            isDisabled={!canSend}
            onAsk={(text) => sendMessage({ text })}
          />
        )}
      </ScreenScrollView>
    );
  }

  function renderPagingStatus(): ReactElement | null {
    if (messagesQuery.isFetchingNextPage) return <Tag label="Loading earlier messages…" />;
    if (!messagesQuery.isFetchNextPageError) return null;
    return (
      <Chip
        label="Load earlier messages"
        icon={RotateCw}
        onPress={() => void messagesQuery.fetchNextPage()}
      />
    );
  }

  // A failed reply already says that the server is unreachable, and has its own Retry.
  const hasLoadError =
    messagesQuery.isError &&
    !messagesQuery.isFetchNextPageError &&
    rows.at(-1)?.type !== 'failedReply';
  return (
    <MessageList
      rows={rows}
      renderRow={renderRow}
      onNearStart={() => loadNextPage(messagesQuery)}
      topOverlay={renderPagingStatus()}
      footer={hasLoadError ? <View className="pt-5">{status}</View> : null}
    />
  );
}
