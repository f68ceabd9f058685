import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConversationSkeleton } from '../../components/conversation/ConversationSkeleton';
import { QueryStatus, ScreenScrollView, StackScreen } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { ConversationView } from '../conversation/ConversationView';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ExpiredConversationScreen } from './ExpiredConversationScreen';

export function ConversationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { conversation, conversationQuery, isMissing, expiredConversation, ...messageRows } =
    useOpenConversation(id);
  const isOnline = useIsOnline();

  if (expiredConversation) return <ExpiredConversationScreen conversation={expiredConversation} />;
  if (isMissing) return <NotFoundScreen />;
  if (conversation)
    return <ConversationView key={id} conversation={conversation} {...messageRows} />;
  return (
    <StackScreen isOffline={!isOnline}>
      <ScreenScrollView>
        <QueryStatus
          query={conversationQuery}
          subject="this chat"
          skeleton={<ConversationSkeleton />}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
