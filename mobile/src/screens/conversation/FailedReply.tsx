import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../../components/ui';
import { getErrorMessage } from '../../domain/errorMessages';
import type { SendMessageRequest } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../stores/sessionContext';
import { useConversationContext } from './conversationContext';

interface FailedReplyProps {
  request: SendMessageRequest;
  /** The server has stored the message. */
  isSent: boolean;
}

export function FailedReply({ request, isSent }: FailedReplyProps): ReactElement {
  const { counselorName, canSend, sendMessage } = useConversationContext();
  const error = useStore(useSession().stores.replyStreamStore, ({ errors }) => errors[request.id]);
  const onlineAdvice = error ? getErrorMessage(error) : 'Try again in a moment.';
  const advice = useIsOnline() ? onlineAdvice : 'Retry when you’re back online.';
  return (
    <ErrorState
      title={isSent ? `${counselorName} couldn’t reply` : 'Message not sent'}
      message={`Your message is saved. ${advice}`}
      isRetryDisabled={!canSend}
      onRetry={() => sendMessage(request)}
    />
  );
}
