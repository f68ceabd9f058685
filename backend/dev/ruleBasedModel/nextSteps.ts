import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { FitFactor } from '../../src/schemas/fit.ts';
import type { OptionalText } from './replyDraft.ts';
import { findUnusedSentence, type Turn } from './turn.ts';
import { formatRole } from './wording.ts';

type FactorName = FitFactor['name'];

/** Worded so that `parseAnswerStatements` reads a short answer to each. */
export const FACTOR_QUESTIONS: Record<FactorName, string> = {
  interests: 'What do you enjoy doing, at work or outside it?',
  education: 'What’s your highest level of education?',
  experience: 'What’s your current or most recent job?',
  personality: 'How would a friend describe you in two or three words?',
};

export const SUGGESTION_OFFER = 'Want me to suggest a few careers?';

const RESEARCH_STEPS = [
  'Read a few local job postings to see how this holds where you live.',
  'If it still appeals, save it in Careers so you can compare it later.',
  'Try a free class or a small project to see how the work feels.',
];

export function isTeenager({ profile }: Turn): boolean {
  return profile.ageBand === '13-17';
}

function isFactorKnown(turn: Turn, name: FactorName): boolean {
  const { profile, facts, statements } = turn;
  if (name === 'education') return profile.educationLevel !== null || isTeenager(turn);
  if (name === 'experience')
    return profile.jobs.length > 0 || profile.currentJobTitle !== null || isTeenager(turn);
  if (name === 'interests' && profile.interests.length > 0) return true;
  return [...facts, ...statements].some(
    ({ category, isDislike }) => category === name && !isDislike,
  );
}

/** The most useful question that is neither answered nor already asked in this conversation. */
export function askForMissingFact(turn: Turn): OptionalText {
  const names: FactorName[] = ['interests', 'education', 'experience', 'personality'];
  const questions = names
    .filter((name) => !isFactorKnown(turn, name))
    .map((name) => FACTOR_QUESTIONS[name]);
  return findUnusedSentence(turn, ...questions);
}

export function askOrOfferSuggestions(turn: Turn): string {
  return askForMissingFact(turn) || SUGGESTION_OFFER;
}

/** True when the previous reply asked one of `FACTOR_QUESTIONS`. */
export function isAwaitingFact({ earlierReplies }: Turn): boolean {
  return Object.values(FACTOR_QUESTIONS).some((question) =>
    earlierReplies.at(-1)?.text.includes(question),
  );
}

export function hasPlan({ plan, earlierReplies }: Turn, subject: ContextCareer): boolean {
  return [plan, ...earlierReplies.map((reply) => reply.plan)].some((draft) =>
    draft?.title.endsWith(formatRole(subject)),
  );
}

/** An offer is worded so that `interpretMessage` reads "yes" as a request for it. */
export function suggestNextStep(turn: Turn, subject: ContextCareer): OptionalText {
  const isAssessed = turn.earlierReplies.some(({ suggestions }) =>
    suggestions?.some(({ careerId, breakdown }) => careerId === subject.career.id && breakdown),
  );
  const isPlanned = hasPlan(turn, subject);
  const role = formatRole(subject);
  const options =
    subject.career === turn.profile.currentCareer
      ? [
          'Want to see how you could advance from here?',
          'Ask a senior colleague how this matches what they see.',
        ]
      : [
          !isAssessed && !isPlanned && `Want me to check your fit as ${role}?`,
          !isPlanned && `Want me to make a plan for becoming ${role}?`,
          `A good next step is 20 minutes with ${role}: ask what surprised them in their first year.`,
        ];
  return (
    findUnusedSentence(turn, ...options) ||
    RESEARCH_STEPS[turn.earlierReplies.length % RESEARCH_STEPS.length]
  );
}
