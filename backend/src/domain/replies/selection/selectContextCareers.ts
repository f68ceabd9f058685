import type { CareerRecord } from '../../../schemas/catalog.ts';
import type { FactCategory } from '../../../schemas/memory.ts';
import { findCareers } from '../../careers/catalog.ts';
import { findNamedCareers } from '../../search/findMentionedCareers.ts';
import { isQuestion } from '../interpretation/requestText.ts';
import { selectForAdvancement } from './selectForAdvancement.ts';
import {
  assignRelation,
  createSelection,
  type SelectedCareer,
  type Selection,
  type SelectionInput,
} from './selection.ts';
import { selectRecommended } from './selectRecommended.ts';

/** A new fact in one of these categories changes which careers are worth showing. */
export const DIRECTION_CATEGORIES: FactCategory[] = ['interests', 'goals', 'skills'];
const NEW_DIRECTION_CAREER_COUNT = 3;

const OWN_CAREER_PATTERN =
  /\b(my (job|role|field|profession)|should i (be )?(mak|earn)|underpaid|a raise)/i;
const PROMOTION_PATTERN = /\b(mov(e|ing) up|advanc(e|ing)|promot(ed|ion))\b/i;
const CURRENT_ROLE_PATTERN = /\b((my|current) (job|role|one)|what i do|staying)\b/i;

/** The careers of the latest reply that had any, else the career of the plan under review. */
function findDiscussedCareers({ catalog, earlierReplies, plan }: SelectionInput): CareerRecord[] {
  const reply = earlierReplies.findLast(({ careerIds }) => careerIds.length > 0);
  return reply
    ? findCareers(catalog, reply.careerIds)
    : findNamedCareers(catalog.searchIndex, plan?.title ?? '');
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

/** "A plan to move up" is about the user's own career, unless it names another. */
function selectForPlan(
  { profile: { currentCareer }, requestedCareers, messageText }: SelectionInput,
  subjects: SelectedCareer[],
): Selection {
  const isPromotion =
    currentCareer && requestedCareers.length === 0 && PROMOTION_PATTERN.test(messageText);
  return createSelection(isPromotion ? assignRelation('requested', [currentCareer]) : subjects);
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
      return selectForAdvancement(input, discussed);
    case 'compare_careers':
      return selectForComparison(input, subjects, discussed);
    case 'assess_fit':
      return createSelection(subjects);
    case 'create_plan':
      return selectForPlan(input, subjects);
    case null:
      return requested.length > 0
        ? createSelection(requested)
        : selectForOpenMessage(input, discussed);
  }
}
