import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Button, EmptyState, StackScreen, useGoBack } from '../../components/ui';
import { useConversationList } from '../../hooks/useConversationList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConversationList } from './ConversationList';

export function ArchivedScreen(): ReactElement {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const archivedList = useConversationList('archived');
  return (
    <StackScreen title="Archived" isOffline={!isOnline}>
      <ConversationList
        {...archivedList}
        onRefresh={archivedList.query.refetch}
        emptyState={
          <EmptyState
            icon={Archive}
            tint="neutral"
            title="No archived chats"
            message="Swipe left on a chat to move it here. Metier still remembers what you said."
            action={<Button label="Back to chats" variant="secondary" onPress={goBack} />}
          />
        }
      />
    </StackScreen>
  );
}
