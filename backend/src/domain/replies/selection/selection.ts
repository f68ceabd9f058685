import type { CareerRecord } from '../../../schemas/catalog.ts';
import type { CounselorRecord } from '../../../schemas/counselors.ts';
import type { LimitName } from '../../../schemas/fit.ts';
import { MAX_CONTEXT_CAREER_COUNT, type Message } from '../../../schemas/messages.ts';
import type { Plan } from '../../../schemas/plans.ts';
import type { Catalog } from '../../careers/catalog.ts';
import type { UserProfile } from '../../matching/userProfile.ts';
import type { Interpretation } from '../interpretation/interpretMessage.ts';
import type { SuggestionCriteria } from '../interpretation/suggestionCriteria.ts';
import type { CareerRelation, ContextCareer } from '../replyContext.ts';

export interface SelectionInput extends Interpretation {
  catalog: Catalog;
  counselor: CounselorRecord;
  profile: UserProfile;
  criteria: SuggestionCriteria;
  messageText: string;
  /** Oldest first. */
  earlierReplies: Message[];
  plan: Plan | null;
}

export type SelectedCareer = Pick<ContextCareer, 'career' | 'relation'>;

export interface Selection {
  careers: SelectedCareer[];
  blockingLimits: LimitName[];
}

export function assignRelation(
  relation: CareerRelation,
  careers: CareerRecord[],
): SelectedCareer[] {
  return careers.map((career) => ({ career, relation }));
}

export function createSelection(
  careers: SelectedCareer[],
  blockingLimits: LimitName[] = [],
): Selection {
  const uniqueCareers = careers.filter(
    ({ career }, index) => careers.findIndex((other) => other.career === career) === index,
  );
  return { careers: uniqueCareers.slice(0, MAX_CONTEXT_CAREER_COUNT), blockingLimits };
}
