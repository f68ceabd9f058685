import { interestTypeSchema, type InterestType } from '../../../schemas/careerEnums.ts';
import { INTEREST_TYPE_ADJECTIVES } from '../../memory/typedFacts.ts';
import {
  getMaxStrength,
  listMatchingTopics,
  MIN_MATCH_STRENGTH,
  type Topic,
} from '../facts/topics.ts';
import { correlateInterests } from '../interestVector.ts';
import type { CareerEntry } from '../matchingIndex.ts';
import { interpolate, NEUTRAL_SCORE, scaleBetween } from '../scores.ts';
import type { UserProfile } from '../userProfile.ts';
import { capitalizeFirstLetter, joinLabels } from '../wording.ts';
import { countFacts, type Explanation } from './explanation.ts';

const UNMATCHED_SCORE = 0.1;
const MIN_DISLIKED_STRENGTH = 0.6;
const ZERO_SCORE_CORRELATION = -0.7;
const MAX_QUIZ_SCORE = 0.9;
/** The quiz's share of the score when the user also named interests. */
const QUIZ_SHARE = 0.35;
/** The least component of an interest vector at which its type is a leading one. */
const MIN_LEADING_COMPONENT = 0.15;
const MAX_LISTED_TYPE_COUNT = 2;

export function isDisliked(profile: UserProfile, entry: CareerEntry): boolean {
  return (
    isRejected(profile, entry) || getMaxStrength(profile.dislikes, entry) >= MIN_DISLIKED_STRENGTH
  );
}

function isRejected(profile: UserProfile, entry: CareerEntry): boolean {
  return profile.rejectedBlsCodes.has(entry.career.figures.blsCode);
}

function scoreQuiz({ interestVector }: UserProfile, entry: CareerEntry): number | null {
  if (!interestVector || !entry.interestVector) return null;
  const correlation = correlateInterests(interestVector, entry.interestVector);
  return MAX_QUIZ_SCORE * scaleBetween(correlation, ZERO_SCORE_CORRELATION, 1);
}

function scoreLikes(profile: UserProfile, entry: CareerEntry): number | null {
  const quizScore = scoreQuiz(profile, entry);
  if (profile.interests.length === 0) return quizScore;
  const topicScore = interpolate(
    UNMATCHED_SCORE,
    1,
    profile.interestMatch.strengths[entry.careerIndex] ?? 0,
  );
  return quizScore === null ? topicScore : interpolate(topicScore, quizScore, QUIZ_SHARE);
}

export function scoreInterests(profile: UserProfile, entry: CareerEntry): number | null {
  if (isRejected(profile, entry)) return 0;
  const likeScore = scoreLikes(profile, entry);
  const dislikeStrength = getMaxStrength(profile.dislikes, entry);
  if (dislikeStrength < MIN_MATCH_STRENGTH) return likeScore;
  return (likeScore ?? NEUTRAL_SCORE) * (1 - dislikeStrength);
}

function listLeadingTypes(interestVector: number[] | null): InterestType[] {
  return interestTypeSchema.options
    .map((type, index) => ({ type, component: interestVector?.[index] ?? 0 }))
    .filter(({ component }) => component >= MIN_LEADING_COMPONENT)
    .sort((first, second) => second.component - first.component)
    .map(({ type }) => type);
}

function describeTypes(types: InterestType[]): string {
  const adjectives = types
    .slice(0, MAX_LISTED_TYPE_COUNT)
    .map((type) => INTEREST_TYPE_ADJECTIVES[type]);
  return `${adjectives.join(' and ')} work`;
}

/** The kinds of work that lead both the quiz result and the career: "creative and helping work". */
function describeQuizMatch(profile: UserProfile, entry: CareerEntry): string | null {
  if ((scoreQuiz(profile, entry) ?? 0) < NEUTRAL_SCORE) return null;
  const careerTypes = listLeadingTypes(entry.interestVector);
  const sharedTypes = listLeadingTypes(profile.interestVector).filter((type) =>
    careerTypes.includes(type),
  );
  return sharedTypes.length > 0 ? describeTypes(sharedTypes) : null;
}

function describeLikes(profile: UserProfile, matches: Topic[], quizMatch: string | null): string {
  if (matches.length > 0) return capitalizeFirstLetter(joinLabels(matches));
  if (quizMatch) return `Your quiz points to ${quizMatch}`;
  return profile.interests.length > 0
    ? `Little overlap with what you like: ${joinLabels(profile.interests)}`
    : `Your quiz points more to ${describeTypes(listLeadingTypes(profile.interestVector))}`;
}

function describeReason({ fact, label }: Topic): string {
  return fact.category === 'goals' ? `Your goal: ${label}` : capitalizeFirstLetter(label);
}

export function explainInterests(profile: UserProfile, entry: CareerEntry): Explanation {
  if (isRejected(profile, entry)) {
    const evidence = 'You said this kind of job is not for you';
    return { evidence, reasons: [], gap: `${evidence}.`, factCount: 1 };
  }
  const matches = listMatchingTopics(profile.interests, entry);
  const dislikes = listMatchingTopics(profile.dislikes, entry);
  const quizMatch = describeQuizMatch(profile, entry);
  const reasons = [
    ...matches.map(describeReason),
    ...(quizMatch ? [capitalizeFirstLetter(quizMatch)] : []),
  ];
  const factCount =
    countFacts([...profile.interests, ...dislikes]) + (profile.interestVector ? 1 : 0);
  if (dislikes.length === 0) {
    const isUnmatched = factCount > 0 && reasons.length === 0;
    const gap = isUnmatched ? 'The work has little in common with your interests.' : null;
    return { evidence: describeLikes(profile, matches, quizMatch), reasons, gap, factCount };
  }
  const conflict = `something you’d rather avoid: ${joinLabels(dislikes)}`;
  const evidence =
    reasons.length > 0
      ? `${describeLikes(profile, matches, quizMatch)}, but also ${conflict}`
      : `Involves ${conflict}`;
  return { evidence, reasons, gap: `The work involves ${conflict}.`, factCount };
}
