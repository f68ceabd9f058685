import type { CareerRecord } from '../../schemas/catalog.ts';
import type { CounselorRecord } from '../../schemas/counselors.ts';
import type { LimitName } from '../../schemas/fit.ts';
import { MAX_CONTEXT_CAREER_COUNT, type Message } from '../../schemas/messages.ts';
import { findCareers, type Catalog } from '../careers/catalog.ts';
import { listNextRoles } from '../careers/nextRoles.ts';
import { recommendCareers } from '../matching/recommendCareers.ts';
import type { UserProfile } from '../matching/userProfile.ts';
import { findMentionedCareers } from '../search/findMentionedCareers.ts';
import { isRequestForAlternatives } from './detectIntent.ts';
import type { Interpretation } from './interpretMessage.ts';
import type { CareerRelation, ContextCareer } from './replyContext.ts';

/** "Move up as a welder" and "move up from teller" name the starting role, not the goal. */
const STARTING_ROLE_PATTERN = /\b(as an?|from|after)\b/i;

interface SelectionInput extends Interpretation {
  catalog: Catalog;
  counselor: CounselorRecord;
  profile: UserProfile;
  messageText: string;
  /** Oldest first. */
  earlierReplies: Message[];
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

function selectRecommended(input: SelectionInput): Selection {
  const { catalog, counselor, profile, topic, messageText, earlierReplies } = input;
  const excludedIds = new Set(
    isRequestForAlternatives(messageText) ? earlierReplies.flatMap((reply) => reply.careerIds) : [],
  );
  const topicCareers = topic ? findMentionedCareers(catalog.searchIndex, topic) : [];
  const { recommendations, blockingLimits } = recommendCareers(catalog.matchingIndex, profile, {
    limit: MAX_CONTEXT_CAREER_COUNT + excludedIds.size,
    categories:
      topicCareers.length > 0
        ? topicCareers.map((career) => career.category)
        : counselor.categories,
  });
  const careers = recommendations
    .map(({ career }) => career)
    .filter(({ id }) => !excludedIds.has(id));
  return createSelection(assignRelation('recommended', careers), blockingLimits);
}

function selectForAdvancement({
  catalog,
  profile,
  requestedCareers,
  messageText,
}: SelectionInput): Selection {
  const isStartingRoleNamed =
    profile.currentJobTitle === null || STARTING_ROLE_PATTERN.test(messageText);
  const startingRole = (isStartingRoleNamed && requestedCareers[0]) || profile.currentCareer;
  if (!startingRole) return createSelection(assignRelation('requested', requestedCareers));
  return createSelection([
    ...assignRelation('current_role', [startingRole]),
    ...assignRelation('requested', requestedCareers),
    ...assignRelation('next_role', listNextRoles(catalog, startingRole)),
  ]);
}

/** Careers come from the message, else from the conversation, else from the user's facts. */
export function selectContextCareers(input: SelectionInput): Selection {
  const { catalog, profile, intent, requestedCareers, earlierReplies } = input;
  const requested = assignRelation('requested', requestedCareers);
  const discussedIds =
    earlierReplies.findLast((reply) => reply.careerIds.length > 0)?.careerIds ?? [];
  const discussed = assignRelation('discussed', findCareers(catalog, discussedIds));
  const subjects = requested.length > 0 ? requested : discussed;

  switch (intent) {
    case 'suggest_careers':
      return selectRecommended(input);
    case 'advise_advancement':
      return selectForAdvancement(input);
    case 'compare_careers': {
      if (subjects.length !== 1) return createSelection(subjects);
      const currentRole = assignRelation(
        'current_role',
        profile.currentCareer ? [profile.currentCareer] : [],
      );
      const { careers } = createSelection([...subjects, ...discussed, ...currentRole]);
      return createSelection(careers.slice(0, 2));
    }
    case 'assess_fit':
    case 'create_plan':
      return createSelection(subjects);
    case null:
      return subjects.length > 0 ? createSelection(subjects) : selectRecommended(input);
  }
}
