import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '../domain/errors';
import type { Conversation } from '../generated/api';
import { useConversation } from '../queries/conversations';
import {
  findLocalConversation,
  removeLocalConversations,
  updateLocalConversation,
} from '../stores/localConversations';
import { useSession } from '../stores/sessionContext';
import { useMessageRows, type MessageRows } from './useMessageRows';

interface OpenConversation extends MessageRows {
  conversation: Conversation | undefined;
  conversationQuery: UseQueryResult<Conversation>;
  /** The conversation was deleted, or the id in the link is malformed. */
  isMissing: boolean;
}

/** A conversation and its messages, from the server and from this device. */
export function useOpenConversation(conversationId: string): OpenConversation {
  const { stores } = useSession();
  const conversationQuery = useConversation(conversationId);
  const messageRows = useMessageRows(conversationId);
  const [localConversation] = useState(() => findLocalConversation(stores, conversationId));
  const isMissing = [conversationQuery.error, messageRows.messagesQuery.error].some(
    (error) => hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed'),
  );

  useEffect(() => {
    if (conversationQuery.data) updateLocalConversation(stores, conversationQuery.data);
  }, [conversationQuery.data, stores]);
  useEffect(() => {
    if (isMissing) removeLocalConversations(stores, (id) => id === conversationId);
  }, [conversationId, isMissing, stores]);

  const conversation = conversationQuery.data ?? localConversation;
  return { ...messageRows, conversation, conversationQuery, isMissing };
}
