import type { CareerRecord } from '../../schemas/catalog.ts';
import type { CounselorRecord } from '../../schemas/counselors.ts';
import type { LimitName } from '../../schemas/fit.ts';
import type { FactCategory } from '../../schemas/memory.ts';
import { MAX_CONTEXT_CAREER_COUNT, type Message } from '../../schemas/messages.ts';
import type { Plan } from '../../schemas/plans.ts';
import { findCareers, type Catalog } from '../careers/catalog.ts';
import { compareEducationLevels } from '../careers/education.ts';
import { listNextRoles } from '../careers/nextRoles.ts';
import { getAnnualMedian } from '../careers/salary.ts';
import { getMaxStrength, MIN_MATCH_STRENGTH } from '../matching/facts/topics.ts';
import { requireEntry } from '../matching/matchingIndex.ts';
import { recommendCareers, type RecommendationResult } from '../matching/recommendCareers.ts';
import { buildUserProfile, type UserProfile } from '../matching/userProfile.ts';
import { findMentionedCareers, findNamedCareers } from '../search/findMentionedCareers.ts';
import type { SuggestionCriteria } from './detectIntent.ts';
import { isQuestion, type Interpretation } from './interpretMessage.ts';
import type { CareerRelation, ContextCareer } from './replyContext.ts';

// The cost of a ranking grows faster than its length, so it is only as long as the message needs.
const FILTERED_CANDIDATE_COUNT = 40;
const REORDERED_CANDIDATE_COUNT = 15;

/** The least annual median of a career that "pays well". */
const MIN_HIGH_SALARY = 70_000;
/** A new fact in one of these categories changes which careers are worth showing. */
export const DIRECTION_CATEGORIES: FactCategory[] = ['interests', 'goals', 'skills'];
const NEW_DIRECTION_CAREER_COUNT = 3;

/** "Move up as a welder" and "move up from teller" name the starting role, not the goal. */
const STARTING_ROLE_PATTERN = /\b(as an?|for an?|from|after|lead\W*$)/i;
const GOAL_ROLE_PATTERN = /\b(up|advance|promoted|promotion|get) (to|into)\b/i;
const DISCUSSED_ROLE_PATTERN = /\b((it|that|this) lead|from (there|that)|after that)\b/i;
const OWN_CAREER_PATTERN =
  /\b(my (job|role|field|profession)|should i (be )?(mak|earn)|underpaid|a raise)/i;
const CURRENT_ROLE_PATTERN = /\b((my|current) (job|role|one)|what i do|staying)\b/i;

interface SelectionInput extends Interpretation {
  catalog: Catalog;
  counselor: CounselorRecord;
  profile: UserProfile;
  criteria: SuggestionCriteria;
  messageText: string;
  /** Oldest first. */
  earlierReplies: Message[];
  plan: Plan | null;
}

type SelectedCareer = Pick<ContextCareer, 'career' | 'relation'>;

interface Selection {
  careers: SelectedCareer[];
  blockingLimits: LimitName[];
}

function assignRelation(relation: CareerRelation, careers: CareerRecord[]): SelectedCareer[] {
  return careers.map((career) => ({ career, relation }));
}

function createSelection(careers: SelectedCareer[], blockingLimits: LimitName[] = []): Selection {
  const uniqueCareers = careers.filter(
    ({ career }, index) => careers.findIndex((other) => other.career === career) === index,
  );
  return { careers: uniqueCareers.slice(0, MAX_CONTEXT_CAREER_COUNT), blockingLimits };
}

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

function selectRecommended(input: SelectionInput): Selection {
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

/** The careers of the latest reply that had any, else the career of the plan under review. */
function findDiscussedCareers({ catalog, earlierReplies, plan }: SelectionInput): CareerRecord[] {
  const reply = earlierReplies.findLast(({ careerIds }) => careerIds.length > 0);
  return reply
    ? findCareers(catalog, reply.careerIds)
    : findNamedCareers(catalog.searchIndex, plan?.title ?? '');
}

function findStartingRole(input: SelectionInput): CareerRecord | null {
  const { profile, requestedCareers, messageText } = input;
  const [namedCareer] = requestedCareers;
  if (!namedCareer) {
    const [discussedCareer] = DISCUSSED_ROLE_PATTERN.test(messageText)
      ? findDiscussedCareers(input)
      : [];
    return discussedCareer ?? profile.currentCareer;
  }
  if (STARTING_ROLE_PATTERN.test(messageText)) return namedCareer;
  const isGoal = profile.currentJobTitle !== null || GOAL_ROLE_PATTERN.test(messageText);
  return isGoal ? profile.currentCareer : namedCareer;
}

function selectForAdvancement(input: SelectionInput): Selection {
  const requested = assignRelation('requested', input.requestedCareers);
  const startingRole = findStartingRole(input);
  if (!startingRole) return createSelection(requested);
  return createSelection([
    ...assignRelation('current_role', [startingRole]),
    ...requested,
    ...assignRelation('next_role', listNextRoles(input.catalog, startingRole)),
  ]);
}

/** A single career is compared with the one under discussion, else with the user's own. */
function selectForComparison(
  { profile, messageText }: SelectionInput,
  subjects: SelectedCareer[],
  discussed: SelectedCareer[],
): Selection {
  const currentRole = assignRelation(
    'current_role',
    profile.currentCareer ? [profile.currentCareer] : [],
  );
  if (CURRENT_ROLE_PATTERN.test(messageText)) return createSelection([...subjects, ...currentRole]);
  if (subjects.length !== 1) return createSelection(subjects);
  const { careers } = createSelection([...subjects, ...discussed, ...currentRole]);
  return createSelection(careers.slice(0, 2));
}

/** True for "How much should I be making?" and "Will AI take my job?". */
function isAboutOwnCareer({ messageText }: SelectionInput): boolean {
  return isQuestion(messageText) && OWN_CAREER_PATTERN.test(messageText);
}

/** A new interest, goal or skill brings in the careers that it points to. */
function selectForOpenMessage(input: SelectionInput, discussed: SelectedCareer[]): Selection {
  const { currentCareer } = input.profile;
  if (currentCareer && isAboutOwnCareer(input))
    return createSelection(assignRelation('requested', [currentCareer]));
  if (discussed.length === 0) return selectRecommended(input);
  const hasNewDirection = input.statedFacts.some(({ category }) =>
    DIRECTION_CATEGORIES.includes(category),
  );
  if (!hasNewDirection || isQuestion(input.messageText)) return createSelection(discussed);
  const { careers, blockingLimits } = selectRecommended(input);
  return createSelection(
    [...careers.slice(0, NEW_DIRECTION_CAREER_COUNT), ...discussed],
    blockingLimits,
  );
}

/** Careers come from the message, else from the conversation, else from the user's facts. */
export function selectContextCareers(input: SelectionInput): Selection {
  const requested = assignRelation('requested', input.requestedCareers);
  const discussed = assignRelation('discussed', findDiscussedCareers(input));
  const subjects = requested.length > 0 ? requested : discussed;

  switch (input.intent) {
    case 'suggest_careers':
      return selectRecommended(input);
    case 'advise_advancement':
      return selectForAdvancement(input);
    case 'compare_careers':
      return selectForComparison(input, subjects, discussed);
    case 'assess_fit':
    case 'create_plan':
      return createSelection(subjects);
    case null:
      return requested.length > 0
        ? createSelection(requested)
        : selectForOpenMessage(input, discussed);
  }
}
