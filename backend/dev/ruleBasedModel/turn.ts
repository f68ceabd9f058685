import { normalizeRequest } from '../../src/domain/replies/interpretation/requestText.ts';
import { parseAnswerStatements } from '../../src/domain/replies/interpretation/parseAnswerStatements.ts';
import type { ReplyContext } from '../../src/domain/replies/replyContext.ts';
import type { Statement } from '../../src/domain/statements/statement.ts';
import type { Message } from '../../src/schemas/messages.ts';
import type { OptionalText } from './replyDraft.ts';

export interface Turn extends ReplyContext {
  /** The message to answer, after `normalizeRequest`. */
  text: string;
  statements: Statement[];
  /** Oldest first. */
  earlierReplies: Message[];
}

export function createTurn(context: ReplyContext): Turn {
  const messageText = context.history.at(-1)?.text ?? '';
  const earlierReplies = context.history.filter(({ role }) => role === 'assistant');
  return {
    ...context,
    text: normalizeRequest(messageText),
    statements: parseAnswerStatements(
      messageText,
      earlierReplies.at(-1)?.text ?? context.counselor.greeting,
    ),
    earlierReplies,
  };
}

/** The first of `sentences` that no earlier reply contains. */
export function findUnusedSentence(
  { earlierReplies }: Turn,
  ...sentences: OptionalText[]
): OptionalText {
  return sentences.find(
    (sentence) => sentence && earlierReplies.every(({ text }) => !text.includes(sentence)),
  );
}
