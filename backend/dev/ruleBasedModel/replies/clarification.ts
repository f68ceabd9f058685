import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { askOrOfferSuggestions, isAwaitingFact } from '../nextSteps.ts';
import type { ReplyDraft } from '../replyDraft.ts';
import { findOnlySubject, namesUnlistedCareer } from '../subjects.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { formatBullets, formatName, formatRole, joinWithOr } from '../wording.ts';

export const CAPABILITY_LIST = formatBullets([
  'Suggest careers from what you enjoy',
  'Explain a career’s pay, outlook, typical day or way in',
  'Check your fit, or compare careers',
  'Show how to advance, and make a plan',
  'Help with résumés, interviews and negotiating',
]);

const SHORT_ANSWER_PATTERN = /^\w+(,? \w+){0,2}$/;

const UNLISTED_CAREER_DRAFT: ReplyDraft = {
  paragraphs: [
    'I have no data on that career, and I’d rather not guess. Try a more common name for it, or search the Careers tab for something close.',
  ],
};

/** `question` has no question mark, so that the candidates can follow it. */
export function askForCareer(
  turn: Turn,
  question: string,
  candidates: ContextCareer[],
): ReplyDraft {
  if (namesUnlistedCareer(turn)) return UNLISTED_CAREER_DRAFT;
  return {
    paragraphs: [
      candidates.length > 0
        ? `${question}: ${joinWithOr(candidates.map(formatName))}?`
        : `${question}? Name one, or ask me to suggest a few.`,
    ],
  };
}

/** Goes on with the open question or the discussed career, where there is one. */
export function draftNotUnderstood(turn: Turn): ReplyDraft {
  if (isAwaitingFact(turn) && SHORT_ANSWER_PATTERN.test(turn.text))
    return {
      paragraphs: [
        `I can’t match that to any career, so let’s move on. ${askOrOfferSuggestions(turn)}`,
      ],
    };
  const subject = findOnlySubject(turn);
  const careerHint =
    subject &&
    findUnusedSentence(
      turn,
      `Sorry, I didn’t understand that. I can tell you the pay, outlook, typical day or way in for ${formatRole(subject)}, or suggest other careers.`,
    );
  if (careerHint) return { paragraphs: [careerHint] };
  const examples = turn.counselor.starterQuestions.map((question) => `Try “${question}”`);
  return {
    paragraphs: [
      'Sorry, I didn’t understand that. Here’s what I can do:',
      CAPABILITY_LIST,
      findUnusedSentence(turn, ...examples) || examples[0],
    ],
  };
}
