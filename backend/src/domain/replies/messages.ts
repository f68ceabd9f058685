import type { Message } from '../../schemas/messages.ts';

/** The app shows the help line between the two paragraphs. */
export const CRISIS_REPLY_CONTENT = {
  status: 'complete',
  isCrisis: true,
  text:
    'I’m really sorry you’re carrying this, and I’m glad you said it. You deserve to talk with a ' +
    'person right now: please call a crisis line or your local emergency number.\n\n' +
    'Is there someone you trust who could be with you today?',
} satisfies Partial<Message>;

export function createMessage(
  fields: Pick<Message, 'id' | 'conversationId' | 'role' | 'createdAt'> & Partial<Message>,
): Message {
  return {
    text: '',
    status: 'complete',
    isCrisis: false,
    replyToMessageId: null,
    intent: null,
    careerIds: [],
    suggestions: null,
    plan: null,
    sources: [],
    ...fields,
  };
}

/** The user messages after the last reply in `history`. A model reads them as one turn. */
export function listUnansweredMessageIds(history: Message[]): string[] {
  const lastReplyIndex = history.findLastIndex(({ role }) => role === 'assistant');
  return history.slice(lastReplyIndex + 1).map(({ id }) => id);
}
