import { randomUUID } from 'node:crypto';
import { requireCounselor, type Catalog } from '../../domain/careers/catalog.ts';
import { buildReplyContext, type ReplyInput } from '../../domain/replies/buildReplyContext.ts';
import { createMessage } from '../../domain/replies/messages.ts';
import { validateReply } from '../../domain/replies/validateReply.ts';
import { isCrisisMessage } from '../../domain/safety/isCrisisMessage.ts';
import { buildReplyPrompt } from '../../prompts/replyPrompt.ts';
import { GENERAL_COUNSELOR_ID } from '../../schemas/counselors.ts';

/** V8 interprets a pattern on its first use and compiles it on a later one. */
const ROUND_COUNT = 3;

const SAMPLE_TEXTS = [
  "I'm 30 and I live in Utah. I've been a night desk clerk for 4 years. What's next for me?",
  "I'm patient and good with tools. I love dogs and I don't like offices. Suggest careers.",
  "I have a bachelor's in history, I need at least $50,000 a year and I can train for 6 months.",
  "That's a lot to take in. I want to be a plumbr or a carpentr, and I hear it pays $30 an hour.",
];

function runReplyPath(catalog: Catalog, text: string): void {
  const id = randomUUID();
  const createdAt = new Date(0).toISOString();
  const input: ReplyInput = {
    catalog,
    counselor: requireCounselor(catalog, GENERAL_COUNSELOR_ID),
    userMessage: createMessage({ id, conversationId: id, role: 'user', text, createdAt }),
    earlierMessages: [],
    facts: [],
    fitScores: [],
    plan: null,
  };
  isCrisisMessage(text);
  const context = buildReplyContext(input);
  buildReplyPrompt(context);
  validateReply(input, context, JSON.stringify({ text }));
}

/** Compiles the reply path's regular expressions, which would otherwise delay the first replies. */
export function warmUpReplyPath(catalog: Catalog): void {
  // A pattern is compiled separately for text with a character beyond Latin-1, such as "’".
  const texts = SAMPLE_TEXTS.flatMap((text) => [text, text.replaceAll("'", '’')]);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1)
    for (const text of texts) runReplyPath(catalog, text);
}
