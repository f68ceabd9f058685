import { createContext, use } from 'react';
import type { MessageRequest } from '../../domain/messageRequests';
import type { MessageMenu } from './useMessageMenu';

/** What the rows of the open conversation can read and do. */
interface ConversationContextValue {
  counselorId: string;
  counselorName: string;
  canSend: boolean;
  sendMessage: (request: MessageRequest) => void;
  /** Adds `text` to the draft and focuses the composer. */
  appendToDraft: (text: string) => void;
  messageMenu: MessageMenu;
}

export const ConversationContext = createContext<ConversationContextValue | null>(null);

export function useConversationContext(): ConversationContextValue {
  const value = use(ConversationContext);
  if (!value) throw new Error('useConversationContext must be called inside ConversationView');
  return value;
}
