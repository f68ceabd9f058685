import type { SalaryPeriod } from '../../schemas/careerEnums.ts';
import type { CareerRecord, CatalogRelease } from '../../schemas/catalog.ts';
import type { CounselorRecord } from '../../schemas/counselors.ts';
import type { LimitName } from '../../schemas/fit.ts';
import type { MemoryFact } from '../../schemas/memory.ts';
import type { Message, MessageIntent } from '../../schemas/messages.ts';
import type { Plan } from '../../schemas/plans.ts';
import type { RegionalSalary } from '../careers/salary.ts';
import type { FitAssessment } from '../matching/assessFit.ts';
import type { UserProfile } from '../matching/userProfile.ts';
import type { SuggestionCriteria } from './interpretation/suggestionCriteria.ts';

/** Why a career is in the context. `discussed` carries over from the previous reply. */
export type CareerRelation =
  'requested' | 'discussed' | 'recommended' | 'current_role' | 'next_role';

export interface ContextCareer {
  career: CareerRecord;
  relation: CareerRelation;
  /** What the user calls this career, when it is their current one: "barista". */
  userJobTitle: string | null;
  salary: RegionalSalary;
  assessment: FitAssessment;
  /** The score that the user has already seen, while its factors are unchanged. */
  currentFitScore: number | null;
}

export interface SalaryDifference {
  fromCareerId: string;
  toCareerId: string;
  amount: number;
  period: SalaryPeriod;
  region: string;
}

/** Everything that a model is given for one reply. */
export interface ReplyContext {
  counselor: CounselorRecord;
  intent: MessageIntent | null;
  /** The conditions that every recommended career meets. */
  criteria: SuggestionCriteria;
  facts: MemoryFact[];
  /** Built from every stored fact and what the newest message states. */
  profile: UserProfile;
  /** Oldest first; the last one is the message to answer. */
  history: Message[];
  careers: ContextCareer[];
  /** The limits that left no career to recommend. */
  blockingLimits: LimitName[];
  salaryDifferences: SalaryDifference[];
  plan: Plan | null;
  release: CatalogRelease;
}

/** Everything that a model is given to extract facts from one message. */
export interface ExtractionContext {
  messageText: string;
  precedingReplyText: string;
  knownFacts: MemoryFact[];
}
