import { getFitLabel } from '../../src/domain/fit/fitScore.ts';
import type { Topic } from '../../src/domain/matching/facts/topics.ts';
import { formatJobTitle } from '../../src/domain/matching/wording.ts';
import { INTEREST_TYPE_ADJECTIVES } from '../../src/domain/memory/typedFacts.ts';
import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { ModelSuggestion } from '../../src/schemas/modelOutput.ts';
import type { Turn } from './turn.ts';
import { formatTopic, joinSentences, joinWithAnd, lowerCaseFirstLetter } from './wording.ts';

export const MAX_CARD_COUNT = 3;
const MAX_EVIDENCE_COUNT = 2;

const QUIZ_REASON_PATTERN = new RegExp(
  `^((${Object.values(INTEREST_TYPE_ADJECTIVES).join('|')}) (and )?){1,2}work$`,
);

export function getFitScore({ currentFitScore, assessment }: ContextCareer): number {
  return currentFitScore ?? assessment.estimatedScore;
}

export function isLowFit(subject: ContextCareer): boolean {
  return getFitLabel(getFitScore(subject)) === 'Low';
}

export function sortByFit(subjects: ContextCareer[]): ContextCareer[] {
  return subjects.toSorted((first, second) => getFitScore(second) - getFitScore(first));
}

export function isFirstGuess({ assessment }: ContextCareer): boolean {
  return assessment.factors.every(({ score }) => score === null);
}

/** True when one of the career's reasons names the topic. */
export function isCited({ label }: Topic, { assessment }: ContextCareer): boolean {
  return assessment.reasons.some((reason) =>
    ` ${reason} `.toLowerCase().includes(` ${label.toLowerCase()} `),
  );
}

/** What the user said that speaks for the career, as verb phrases: "builds on your work as a cook". */
function listEvidence({ profile }: Turn, subject: ContextCareer): string[] {
  const reasons = subject.assessment.reasons.map((reason) => reason.toLowerCase());

  function joinCitedLabels(topics: Topic[]): string {
    const citedTopics = topics.filter((topic) => isCited(topic, subject));
    return joinWithAnd(citedTopics.slice(0, MAX_EVIDENCE_COUNT).map(formatTopic));
  }

  const interests = joinCitedLabels(
    profile.interests.filter(({ fact }) => fact.category !== 'goals'),
  );
  const goals = joinCitedLabels(profile.interests.filter(({ fact }) => fact.category === 'goals'));
  const job = profile.jobs.find((topic) => isCited(topic, subject));
  const studies = joinCitedLabels(profile.studies);
  const skills = joinCitedLabels(profile.skills);
  const traits = joinCitedLabels(profile.traits);
  const quizReason =
    profile.interestScores && reasons.find((reason) => QUIZ_REASON_PATTERN.test(reason));
  return [
    interests && `matches your interest in ${interests}`,
    goals && `fits your goal (${goals})`,
    quizReason && `offers the ${quizReason} your quiz points to`,
    job && `builds on your work as ${formatJobTitle(job.label)}`,
    studies && `builds on your studies in ${studies}`,
    skills && `uses your experience with ${skills}`,
    traits && `suits how you work (${traits})`,
  ].flatMap((phrase) => phrase || []);
}

export function createCard(subject: ContextCareer, reason: string): ModelSuggestion {
  const { id, title } = subject.career;
  return { careerId: id, title, fitScore: getFitScore(subject), reason };
}

export function describeWork({ career }: ContextCareer): string {
  return `You would ${lowerCaseFirstLetter(career.summary)}`;
}

/** "It matches your interest in design, and builds on your work as a cook." Empty without evidence. */
export function describeEvidence(turn: Turn, subject: ContextCareer): string {
  const phrases = listEvidence(turn, subject).slice(0, MAX_EVIDENCE_COUNT);
  return phrases.length > 0 ? `It ${phrases.join(', and ')}.` : '';
}

/** A dislike, broken limits and a salary cut. Empty when the career has none of them. */
export function describeDrawbacks({ assessment }: ContextCareer): string {
  const { isDisliked, mainGap, brokenLimits, salaryCut } = assessment;
  return joinSentences(
    isDisliked && mainGap,
    ...brokenLimits.map(({ description }) => description),
    salaryCut,
  );
}

/** Each card cites evidence that no card above it cites, where it has any. */
export function createSuggestionCards(turn: Turn, subjects: ContextCareer[]): ModelSuggestion[] {
  const citedPhrases = new Set<string | undefined>();
  return subjects.map((subject) => {
    const phrases = listEvidence(turn, subject);
    const phrase = phrases.find((candidate) => !citedPhrases.has(candidate)) ?? phrases[0];
    citedPhrases.add(phrase);
    return createCard(subject, joinSentences(describeWork(subject), phrase && `It ${phrase}.`));
  });
}
