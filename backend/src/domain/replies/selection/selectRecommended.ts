import type { CareerRecord } from '../../../schemas/catalog.ts';
import { MAX_CONTEXT_CAREER_COUNT } from '../../../schemas/messages.ts';
import { compareEducationLevels } from '../../careers/education.ts';
import { getAnnualMedian } from '../../careers/salary.ts';
import { getMaxStrength, MIN_MATCH_STRENGTH } from '../../matching/facts/topics.ts';
import { requireEntry } from '../../matching/matchingIndex.ts';
import { recommendCareers, type RecommendationResult } from '../../matching/recommendCareers.ts';
import { buildUserProfile } from '../../matching/userProfile.ts';
import { findMentionedCareers } from '../../search/findMentionedCareers.ts';
import {
  assignRelation,
  createSelection,
  type Selection,
  type SelectionInput,
} from './selection.ts';

// The cost of a ranking grows faster than its length, so it is only as long as the message needs.
const FILTERED_CANDIDATE_COUNT = 40;
const REORDERED_CANDIDATE_COUNT = 15;

/** The least annual median of a career that "pays well". */
const MIN_HIGH_SALARY = 70_000;

function meetsCriteria(
  { career, assessment }: RecommendationResult['recommendations'][number],
  { criteria, profile, earlierReplies }: SelectionInput,
): boolean {
  const { maxEducationLevel, maxTrainingMonths, prefersHighSalary, excludesEarlierCareers } =
    criteria;
  if (
    maxEducationLevel &&
    compareEducationLevels(career.figures.educationLevel, maxEducationLevel) > 0
  )
    return false;
  if (maxTrainingMonths !== null && assessment.trainingMonths > maxTrainingMonths) return false;
  if (prefersHighSalary && (getAnnualMedian(career, profile.region) ?? 0) < MIN_HIGH_SALARY)
    return false;
  return (
    !excludesEarlierCareers ||
    earlierReplies.every(({ careerIds }) => !careerIds.includes(career.id))
  );
}

/** Careers that match an interest in this message come before those that match only older facts. */
function sortByStatedInterests(
  { catalog, statedFacts }: SelectionInput,
  careers: CareerRecord[],
): CareerRecord[] {
  const { interests } = buildUserProfile(catalog.matchingIndex, statedFacts);
  const isMatch = (career: CareerRecord): boolean =>
    getMaxStrength(interests, requireEntry(catalog.matchingIndex, career)) >= MIN_MATCH_STRENGTH;
  return careers.toSorted((first, second) => Number(isMatch(second)) - Number(isMatch(first)));
}

function getCandidateCount({ criteria, statedFacts }: SelectionInput): number {
  if (Object.values(criteria).some(Boolean)) return FILTERED_CANDIDATE_COUNT;
  return statedFacts.length > 0 ? REORDERED_CANDIDATE_COUNT : MAX_CONTEXT_CAREER_COUNT;
}

export function selectRecommended(input: SelectionInput): Selection {
  const { catalog, counselor, profile, criteria } = input;
  const topicCareers = findMentionedCareers(catalog.searchIndex, criteria.topic ?? '');
  const { recommendations, blockingLimits } = recommendCareers(catalog.matchingIndex, profile, {
    limit: getCandidateCount(input),
    categories:
      topicCareers.length > 0
        ? topicCareers.map((career) => career.category)
        : counselor.categories,
  });
  const careers = recommendations
    .filter((recommendation) => meetsCriteria(recommendation, input))
    .map(({ career }) => career);
  return createSelection(
    assignRelation('recommended', sortByStatedInterests(input, careers)),
    blockingLimits,
  );
}
