import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasErrorCode } from '../domain/errors';
import type { Conversation } from '../generated/api';
import { useConversation } from '../queries/conversations';
import {
  findLocalConversation,
  isEmptyConversation,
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
  /** Set when the server purged the conversation as empty, while this device holds text for it. */
  expiredConversation: Conversation | undefined;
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
  const orphanedCopy = isMissing ? findLocalConversation(stores, conversationId) : undefined;
  const expiredConversation =
    orphanedCopy && isEmptyConversation(orphanedCopy) ? orphanedCopy : undefined;
  const isDeleted = isMissing && !expiredConversation;

  useEffect(() => {
    if (conversationQuery.data) updateLocalConversation(stores, conversationQuery.data);
  }, [conversationQuery.data, stores]);
  useEffect(() => {
    if (isDeleted) removeLocalConversations(stores, (id) => id === conversationId);
  }, [conversationId, isDeleted, stores]);

  const conversation = conversationQuery.data ?? localConversation;
  return { ...messageRows, conversation, conversationQuery, isMissing, expiredConversation };
}
