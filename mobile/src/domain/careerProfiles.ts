import type { CareerProfile, CareerSummary } from '../generated/api';
import { hasErrorCode } from './errors';

export function isCareerProfile(career: CareerSummary): career is CareerProfile {
  return 'dataAsOf' in career;
}

/** The next roles, then the related careers. */
export function listLinkedCareers({ nextRoles, relatedCareers }: CareerProfile): CareerSummary[] {
  return [...nextRoles.map(({ career }) => career), ...relatedCareers];
}

/** Keeps the index of the first occurrence of each id, and the value of the last. */
export function removeDuplicateCareers(careers: CareerSummary[]): CareerSummary[] {
  return [...new Map(careers.map((career) => [career.id, career])).values()];
}

/** True when a profile request failed because its id is unknown or malformed. */
export function isUnknownCareerError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
}
