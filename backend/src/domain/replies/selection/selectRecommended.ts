import type { CareerCategory } from '../../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../../schemas/catalog.ts';
import { MAX_CONTEXT_CAREER_COUNT } from '../../../schemas/messages.ts';
import { compareEducationLevels } from '../../careers/education.ts';
import { getGrowthOutlook } from '../../careers/growth.ts';
import { getAnnualMedian } from '../../careers/salary.ts';
import { getMaxStrength, MIN_MATCH_STRENGTH } from '../../matching/facts/topics.ts';
import type { CareerEntry } from '../../matching/matchingIndex.ts';
import { recommendCareers } from '../../matching/recommendCareers.ts';
import { findMentionedCareers } from '../../search/findMentionedCareers.ts';
import { isDuplicateFact } from '../../memory/planFactWrite.ts';
import { isAlternativesRequest } from '../interpretation/suggestionCriteria.ts';
import {
  assignRelation,
  createSelection,
  type Selection,
  type SelectionInput,
} from './selection.ts';

/** The least annual median of a career that "pays well". */
const MIN_HIGH_SALARY = 70_000;
/** The least ratio to the current career's median of a career that "pays more". */
const MIN_HIGHER_SALARY_RATIO = 1.15;

function getMinMedian({ criteria: { salaryPreference }, profile }: SelectionInput): number {
  if (!salaryPreference || salaryPreference === 'highest') return 0;
  const currentMedian =
    profile.currentCareer && getAnnualMedian(profile.currentCareer, profile.region);
  return salaryPreference === 'higher' && currentMedian
    ? currentMedian * MIN_HIGHER_SALARY_RATIO
    : MIN_HIGH_SALARY;
}

function createCriteriaFilter(
  input: SelectionInput,
): (career: CareerRecord, trainingMonths: number) => boolean {
  const { criteria, profile, earlierReplies, messageText } = input;
  const { maxEducationLevel, maxTrainingMonths = Infinity, prefersLowAiExposure } = criteria;
  const minMedian = getMinMedian(input);
  const excludedIds = isAlternativesRequest(messageText)
    ? earlierReplies.flatMap(({ careerIds }) => careerIds)
    : [];
  return (career, trainingMonths) =>
    trainingMonths <= maxTrainingMonths &&
    (!maxEducationLevel ||
      compareEducationLevels(career.figures.educationLevel, maxEducationLevel) <= 0) &&
    (!minMedian || (getAnnualMedian(career, profile.region) ?? 0) >= minMedian) &&
    (!prefersLowAiExposure ||
      career.figures.aiExposure === 'low' ||
      career.figures.aiExposure === 'moderate') &&
    (!criteria.prefersFastGrowth ||
      getGrowthOutlook(career.figures.growthPercent) === 'fast_growing') &&
    !excludedIds.includes(career.id);
}

/**
 * The salary, when the user asks for the highest. Otherwise careers that match an interest in this
 * message come before those that match only older facts.
 */
function createPriorityFunction({
  criteria,
  profile,
  statedFacts,
}: SelectionInput): (entry: CareerEntry) => number {
  if (criteria.salaryPreference === 'highest')
    return ({ career }) => getAnnualMedian(career, profile.region) ?? 0;
  const statedInterests = profile.interests.filter(({ fact }) =>
    statedFacts.some((statedFact) => isDuplicateFact(fact, statedFact)),
  );
  return (entry) => Number(getMaxStrength(statedInterests, entry) >= MIN_MATCH_STRENGTH);
}

function selectInCategories(input: SelectionInput, categories: CareerCategory[]): Selection {
  const { recommendations, blockingLimits } = recommendCareers(
    input.catalog.matchingIndex,
    input.profile,
    {
      limit: MAX_CONTEXT_CAREER_COUNT,
      categories,
      isEligible: createCriteriaFilter(input),
      getPriority: createPriorityFunction(input),
    },
  );
  const careers = recommendations.map(({ career }) => career);
  return createSelection(assignRelation('recommended', careers), blockingLimits);
}

/** Keeps to the requested field, else to the counselor's while a career there meets the criteria. */
export function selectRecommended(input: SelectionInput): Selection {
  const { catalog, counselor, criteria } = input;
  const topicCareers = findMentionedCareers(catalog.searchIndex, criteria.topic ?? '');
  if (topicCareers.length > 0)
    return selectInCategories(
      input,
      topicCareers.map(({ category }) => category),
    );
  const selection = selectInCategories(input, counselor.categories);
  const isFieldExhausted = selection.careers.length === 0 && selection.blockingLimits.length === 0;
  return isFieldExhausted ? selectInCategories(input, []) : selection;
}
