import type { Counselor } from '../generated/api';

export const GENERAL_COUNSELOR_ID = 'general';

/** The active counselors: General, then `specialistId`, then the rest in the server's order. */
export function listActiveCounselors(
  counselors: Counselor[],
  specialistId: string | null | undefined,
): Counselor[] {
  function getRank({ id }: Counselor): number {
    if (id === GENERAL_COUNSELOR_ID) return 0;
    return id === specialistId ? 1 : 2;
  }
  return counselors
    .filter(({ active }) => active)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** The counselor of a new conversation. The General counselor replaces an inactive one. */
export function findActiveCounselor(
  counselors: Counselor[],
  counselorId: string,
): Counselor | undefined {
  return (
    counselors.find(({ id, active }) => id === counselorId && active) ??
    counselors.find(({ id }) => id === GENERAL_COUNSELOR_ID)
  );
}
