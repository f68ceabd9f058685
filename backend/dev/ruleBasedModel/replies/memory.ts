import { capitalizeFirstLetter } from '../../../src/domain/matching/wording.ts';
import { parseSentiment } from '../../../src/domain/memory/sentiment.ts';
import { factCategorySchema, type MemoryFact } from '../../../src/schemas/memory.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import type { Turn } from '../turn.ts';
import { formatBullets } from '../wording.ts';

const RECALL_PATTERN =
  /\b((know|remember|have|saved) (about|abt|on) me|what (do )?(you|u) remember|what have i told|(do|dont) (you|u) (remember|know) me|who am i)\b/;
const DELETION_PATTERN =
  /\bforget (that|what|about|my|everything|i)\b|\b(delete|clear|erase) (my|your|that) (data|memory|facts?)\b/;

function formatFact({ text, isDislike }: MemoryFact): string {
  const isDislikeUnstated =
    isDislike && parseSentiment(text).isDislike === null && !/\bnot?\b/i.test(text);
  return isDislikeUnstated ? `${text} (not for you)` : text;
}

/** Null unless the message asks what is remembered, or to forget it. */
export function draftMemoryAnswer({ text, facts }: Turn): ReplyDraft | null {
  if (DELETION_PATTERN.test(text)) {
    return {
      paragraphs: [
        'I can’t delete anything from here, but you can. Open Profile to edit or delete any fact, or to clear them all.',
      ],
    };
  }
  if (!RECALL_PATTERN.test(text)) return null;
  if (facts.length === 0)
    return { paragraphs: ['I don’t know anything about you yet. What do you enjoy doing?'] };
  const lines = factCategorySchema.options.flatMap((category) => {
    const texts = facts.filter((fact) => fact.category === category).map(formatFact);
    return texts.length > 0 ? `**${capitalizeFirstLetter(category)}:** ${texts.join('; ')}` : [];
  });
  return {
    paragraphs: [
      'Here’s what I remember:',
      formatBullets(lines),
      'If anything is wrong, edit or delete it in Profile.',
    ],
  };
}
