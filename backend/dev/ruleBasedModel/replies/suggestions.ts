import { formatSalary } from '../../../src/domain/careers/salary.ts';
import { formatJobTitle } from '../../../src/domain/matching/wording.ts';
import { detectSuggestionCriteria } from '../../../src/domain/replies/interpretation/suggestionCriteria.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { formatDuration } from '../../../src/domain/text/text.ts';
import { createSuggestionCards, isLowFit, MAX_CARD_COUNT, sortByFit } from '../cards.ts';
import { describeRegionCaveat } from '../figures.ts';
import { askForMissingFact } from '../nextSteps.ts';
import type { OptionalText, ReplyDraft } from '../replyDraft.ts';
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
  [/\b(dont know|dunno|idk|no idea|no clue|not sure)\b/, 'Not knowing is a normal place to start.'],
];

function describeLimits({ profile: { minSalary, maxTrainingMonths } }: Turn): string {
  const phrases = [];
  if (minSalary !== null) phrases.push(`a median of at least ${formatSalary(minSalary, 'year')}`);
  if (maxTrainingMonths === 0) phrases.push('no further training');
  if (maxTrainingMonths)
    phrases.push(`no more than ${formatDuration(maxTrainingMonths)} of training`);
  return joinWithAnd(phrases);
}

function draftNoMatch(turn: Turn): ReplyDraft {
  const [limitName] = turn.blockingLimits;
  const scope = turn.counselor.categories.length > 0 ? ' in my field' : '';
  if (!limitName) {
    return {
      paragraphs: [
        `I have no further match for that${scope}. Tell me something else you enjoy, or browse the Careers tab.`,
      ],
    };
  }
  return {
    paragraphs: [
      `I can’t find a career${scope} open to you with ${describeLimits(turn)}.`,
      limitName === 'minSalary'
        ? 'Your salary minimum is the limit to relax first. If you had to bend, what’s the lowest salary you could accept?'
        : 'Your training time is the limit to relax first. If you had to stretch, how long could you train?',
    ],
  };
}

/** What the suggestions rest on, as a noun phrase. */
function describeBasis({ profile, statements }: Turn): string {
  const interests = profile.interests.filter(({ fact }) => fact.category === 'interests');
  const statedInterests = interests.filter(({ fact }) =>
    statements.some(({ text }) => text === fact.text),
  );
  const [job] = profile.jobs;
  if (job && statedInterests.length === 0) {
    return `your work as ${formatJobTitle(job.label)}${interests.length > 0 ? ' and what you enjoy' : ''}`;
  }
  const labels = (statedInterests.length > 0 ? statedInterests : interests).map(formatTopic);
  if (labels.length > 0)
    return `your interest in ${joinWithAnd(labels.slice(0, MAX_NAMED_INTEREST_COUNT))}`;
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
  if (turn.profile.basis === 'none')
    return `I don’t know much about you yet, so this is a first guess: ${careers} to react to.`;
  if (
    detectSuggestionCriteria(turn.text).excludesEarlierCareers &&
    turn.earlierReplies.some(({ suggestions }) => suggestions)
  )
    return `Let’s try ${careers} you haven’t seen yet.`;
  return (
    findUnusedSentence(
      turn,
      `Going by ${describeBasis(turn)}, I see ${careers} worth a closer look.`,
    ) || 'With that in mind, here’s where I’d look now.'
  );
}

function acknowledgeCriteria({ text }: Turn): OptionalText {
  const { maxEducationLevel, maxTrainingMonths, prefersHighSalary } =
    detectSuggestionCriteria(text);
  const phrases = [
    prefersHighSalary && 'pays well',
    maxEducationLevel &&
      `doesn’t usually need ${maxEducationLevel === 'bachelor' ? 'graduate school' : 'a degree'}`,
    maxTrainingMonths && `you could train for within ${formatDuration(maxTrainingMonths)}`,
  ].flatMap((phrase) => phrase || []);
  return phrases.length > 0 && `I looked only at work that ${joinWithAnd(phrases)}.`;
}

/** A low fit is shown only when there is nothing better. */
function selectSuggestedCareers({ careers }: Turn): ContextCareer[] {
  const recommended = careers.filter(({ relation }) => relation === 'recommended');
  const suitable = recommended.filter((subject) => !isLowFit(subject));
  return sortByFit((suitable.length > 0 ? suitable : recommended).slice(0, MAX_CARD_COUNT));
}

export function draftSuggestions(turn: Turn): ReplyDraft {
  const subjects = selectSuggestedCareers(turn);
  if (subjects.length === 0) return draftNoMatch(turn);
  const limits = describeLimits(turn);
  return {
    paragraphs: [
      joinSentences(
        OPENINGS.find(([pattern]) => pattern.test(turn.text))?.[1],
        turn.statements.some(({ isDislike }) => isDislike) &&
          'I’ve left out what you’d rather avoid.',
        introduceSuggestions(turn, subjects),
        subjects.every(isLowFit) && 'The match is loose, so treat this as a starting point.',
        acknowledgeCriteria(turn),
        findUnusedSentence(turn, limits && `As you asked, I kept to ${limits}.`),
        describeRegionCaveat(turn),
      ),
      askForMissingFact(turn) ||
        findUnusedSentence(
          turn,
          'Open the one you’re most curious about and read its typical day.',
        ) ||
        'Save any you like, or ask me to compare them.',
    ],
    suggestions: createSuggestionCards(turn, subjects),
  };
}
