import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Button, EmptyState, ScreenScrollView, StackScreen } from '../../components/ui';
import type { Conversation } from '../../generated/api';
import { useCreateConversation } from '../../queries/conversations';
import { showErrorToast } from '../../services/toast';
import { moveUnsentText } from '../../stores/localConversations';
import { useSession } from '../../stores/sessionContext';

interface ExpiredConversationScreenProps {
  conversation: Conversation;
}

export function ExpiredConversationScreen({
  conversation: { id, counselorId },
}: ExpiredConversationScreenProps): ReactElement {
  const { stores } = useSession();
  const createConversation = useCreateConversation();

  async function replaceConversation(): Promise<void> {
    const newConversation = await createConversation.mutateAsync({ counselorId });
    moveUnsentText(stores, id, newConversation);
    router.replace(`/conversation/${newConversation.id}`);
  }

  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon={Hourglass}
          title="This chat has expired"
          message="What you wrote was never sent, and it’s still on this phone."
          action={
            <Button
              label="Continue in a new chat"
              isLoading={createConversation.isPending}
              onPress={() => void replaceConversation().catch(showErrorToast)}
            />
          }
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
