import { formatSalary } from '../../../src/domain/careers/salary.ts';
import type { Topic } from '../../../src/domain/matching/facts/topics.ts';
import { isKnownTopic } from '../../../src/domain/matching/lexicon/isKnownTopic.ts';
import { formatJobTitle } from '../../../src/domain/matching/wording.ts';
import {
  isAlternativesRequest,
  type SalaryPreference,
} from '../../../src/domain/replies/interpretation/suggestionCriteria.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { formatDuration } from '../../../src/domain/text/text.ts';
import { isCited, isLowFit } from '../cards.ts';
import { describeRegionCaveat } from '../figures.ts';
import type { OptionalText } from '../replyDraft.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import { formatTopic, joinSentences, joinWithAnd } from '../wording.ts';

const CAREER_COUNT_PHRASES = ['no careers', 'one career', 'two careers', 'three careers'];
const MAX_NAMED_INTEREST_COUNT = 3;

const OPENINGS: [RegExp, string][] = [
  [/\b(laid off|lost my job|got fired|let go)\b/, 'I’m sorry about the job.'],
  [
    /\b(burn(ed|t)? ?out|hate my job|want out|exhausted)\b/,
    'That sounds draining, and it’s fair to look around.',
  ],
  [
    /\bstart(ing)? over\b/,
    'Change either your role or your industry, not both at once, and most of your experience comes with you.',
  ],
  [
    /\b(remote(ly)?|from home|wfh)\b/,
    'I have no data on which jobs are remote, but work done at a computer most often is.',
  ],
  [/\b(dont know|dunno|idk|no idea|no clue|not sure)\b/, 'Not knowing is a normal place to start.'],
];

const SALARY_PHRASES: Record<SalaryPreference, OptionalText> = {
  high: 'pays well',
  higher: 'pays more',
  highest: null,
};

export function describeLimits({ profile: { minSalary, maxTrainingMonths } }: Turn): string {
  const phrases = [];
  if (minSalary !== null) phrases.push(`a median of at least ${formatSalary(minSalary, 'year')}`);
  if (maxTrainingMonths === 0) phrases.push('no further training');
  if (maxTrainingMonths)
    phrases.push(`no more than ${formatDuration(maxTrainingMonths)} of training`);
  return joinWithAnd(phrases);
}

function isStatedNow({ statements }: Turn, { fact }: Topic): boolean {
  return statements.some(({ text }) => text === fact.text);
}

function isOutsideField(
  { counselor: { categories }, criteria }: Turn,
  subjects: ContextCareer[],
): boolean {
  return (
    categories.length > 0 &&
    !criteria.topic &&
    subjects.every(({ career }) => !categories.includes(career.category))
  );
}

/** What the suggestions rest on, as a noun phrase. */
function describeBasis(turn: Turn, subjects: ContextCareer[]): string {
  const { profile } = turn;
  const interests = profile.interests.filter(({ fact }) => fact.category === 'interests');
  const statedInterests = interests.filter((topic) => isStatedNow(turn, topic));
  const job = profile.jobs.find((topic) => subjects.some((subject) => isCited(topic, subject)));
  if (job && statedInterests.length === 0) {
    return `your work as ${formatJobTitle(job.label)}${interests.length > 0 ? ' and what you enjoy' : ''}`;
  }
  const labels = (statedInterests.length > 0 ? statedInterests : interests).map(formatTopic);
  if (labels.length > 0)
    return `your interest in ${joinWithAnd(labels.slice(0, MAX_NAMED_INTEREST_COUNT))}`;
  const [study] = profile.studies;
  if (study) return `your studies in ${study.label}`;
  return profile.interestScores ? 'your quiz result' : 'what you’ve told me';
}

function introduceSuggestions(turn: Turn, subjects: ContextCareer[]): string {
  const careers = CAREER_COUNT_PHRASES[subjects.length];
  const shownIds = turn.earlierReplies.at(-1)?.suggestions?.map(({ careerId }) => careerId) ?? [];
  if (subjects.every(({ career }) => shownIds.includes(career.id))) {
    return turn.statements.length > 0
      ? 'With that counted in, these still come out on top.'
      : 'These still come out on top. Ask for “other options” to see more.';
  }
  if (turn.criteria.salaryPreference === 'highest')
    return 'These have the highest median pay among the careers open to you.';
  if (isKnownTopic(turn.criteria.topic ?? '') && !isAlternativesRequest(turn.text))
    return `For “${turn.criteria.topic}”, I see ${careers} worth a closer look.`;
  if (turn.profile.basis === 'none') {
    return (
      findUnusedSentence(
        turn,
        `I don’t know much about you yet, so this is a first guess: ${careers} to react to.`,
      ) || 'Here’s another guess, until I know what you enjoy or have done.'
    );
  }
  if (
    isAlternativesRequest(turn.text) &&
    turn.earlierReplies.some(({ suggestions }) => suggestions)
  )
    return `Let’s try ${careers} you haven’t seen yet.`;
  return (
    findUnusedSentence(
      turn,
      `Going by ${describeBasis(turn, subjects)}, I see ${careers} worth a closer look.`,
    ) || 'With that in mind, here’s where I’d look now.'
  );
}

function acknowledgeCriteria({ criteria }: Turn): OptionalText {
  const { maxEducationLevel, maxTrainingMonths, salaryPreference, prefersLowAiExposure } = criteria;
  const phrases = [
    criteria.trait && `tends to suit ${criteria.trait} people`,
    salaryPreference && SALARY_PHRASES[salaryPreference],
    criteria.prefersFastGrowth && 'is growing fast',
    prefersLowAiExposure && 'is less exposed to AI',
    maxEducationLevel &&
      `doesn’t usually need ${maxEducationLevel === 'bachelor' ? 'graduate school' : 'a degree'}`,
    maxTrainingMonths && `takes at most ${formatDuration(maxTrainingMonths)} of training`,
  ].flatMap((phrase) => phrase || []);
  return phrases.length > 0 && `I looked only at work that ${joinWithAnd(phrases)}.`;
}

/** Says what the suggested careers rest on, and which conditions they meet. */
export function summarizeSuggestions(turn: Turn, subjects: ContextCareer[]): string {
  const limits = describeLimits(turn);
  return joinSentences(
    OPENINGS.find(([pattern]) => pattern.test(turn.text))?.[1],
    turn.profile.dislikes.some((topic) => isStatedNow(turn, topic)) &&
      'I’ve left out what you’d rather avoid.',
    acknowledgeCriteria(turn),
    introduceSuggestions(turn, subjects),
    isOutsideField(turn, subjects) && 'They lie outside my own field, where I found no match.',
    subjects.every(isLowFit) && 'The match is loose, so treat this as a starting point.',
    findUnusedSentence(turn, limits && `As you asked, I kept to careers with ${limits}.`),
    describeRegionCaveat(turn),
  );
}
