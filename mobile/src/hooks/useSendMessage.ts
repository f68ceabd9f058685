import { getRandomBytes } from 'expo-crypto';
import { useCallback } from 'react';
import { v4 as createUuid } from 'uuid';
import type { MessageRequest } from '../domain/messageRequests';
import type { Conversation } from '../generated/api';
import { deliverMessage } from '../queries/messageDelivery';
import { useSession } from '../stores/sessionContext';
import { useSavedFactsToast } from './useSavedFactsToast';

/** A request with the `id` of an earlier message is a retry, which the server never stores twice. */
type SendMessage = (conversation: Conversation, request: MessageRequest & { id?: string }) => void;

export function useSendMessage(): SendMessage {
  const session = useSession();
  const showSavedFacts = useSavedFactsToast();
  return useCallback(
    (conversation, request) => {
      const id = request.id ?? createUuid({ random: getRandomBytes(16) });
      void deliverMessage(session, conversation, { ...request, id }, showSavedFacts);
    },
    [session, showSavedFacts],
  );
}
