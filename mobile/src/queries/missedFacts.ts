import { hasErrorCode } from '../domain/errors';
import type { MemoryFact } from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';

/** Extraction starts after the reply completes, so an empty result can be premature. */
const ATTEMPT_DELAYS_MS = [0, 2_000, 5_000, 10_000];

/** The facts of a `facts_saved` event that no stream delivered. It never rejects. */
export async function fetchMissedFacts(
  { api, signal }: Session,
  userMessageId: string,
): Promise<MemoryFact[]> {
  const params = { path: { id: userMessageId } };
  for (const delayMs of ATTEMPT_DELAYS_MS) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    try {
      const { facts } = await readData(api.GET('/messages/{id}/facts', { params }));
      if (facts.length > 0) return facts;
    } catch (error) {
      if (signal.aborted || hasErrorCode(error, 'not_found')) break;
    }
  }
  return [];
}
