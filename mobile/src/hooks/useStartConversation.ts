import { router } from 'expo-router';
import { useRef } from 'react';
import { findActiveCounselor, GENERAL_COUNSELOR_ID } from '../domain/counselors';
import type { MessageRequest } from '../domain/messageRequests';
import { useCreateConversation } from '../queries/conversations';
import { useCounselors } from '../queries/counselors';
import { showErrorToast } from '../services/toast';
import { useSendMessage } from './useSendMessage';

interface StartOptions {
  /** The General counselor replaces one that is omitted or inactive. */
  counselorId?: string;
  planId?: string;
  message?: MessageRequest;
}

interface ConversationStarter {
  /** Creates a conversation, opens it and sends `message`. A failure shows a toast. */
  startConversation: (options: StartOptions) => Promise<void>;
  isStarting: boolean;
}

export function useStartConversation(): ConversationStarter {
  const counselors = useCounselors().data ?? [];
  const createConversation = useCreateConversation();
  const sendMessage = useSendMessage();
  // `isPending` changes one render too late to stop a double tap.
  const isStartingRef = useRef(false);

  async function startConversation({
    counselorId = GENERAL_COUNSELOR_ID,
    planId,
    message,
  }: StartOptions): Promise<void> {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      const conversation = await createConversation.mutateAsync({
        counselorId: findActiveCounselor(counselors, counselorId)?.id ?? counselorId,
        planId,
      });
      if (message) sendMessage(conversation, message);
      router.push(`/conversation/${conversation.id}`);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isStartingRef.current = false;
    }
  }

  return { startConversation, isStarting: createConversation.isPending };
}
