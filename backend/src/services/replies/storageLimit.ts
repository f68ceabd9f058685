import type { Database } from '../../db/queries.ts';
import { DAY_MS } from '../../domain/clock.ts';
import { countMessages } from '../../repositories/messages.ts';

export const MAX_STORED_MESSAGE_COUNT = 20_000;

function getEpochDay(date: Date): number {
  return Math.floor(date.getTime() / DAY_MS);
}

/**
 * Counting scans all of the user's messages, so it is skipped after a send was accepted on the same
 * UTC day. The daily limits bound how far that day's sends can exceed MAX_STORED_MESSAGE_COUNT.
 */
export async function isStorageLimitReached(
  database: Database,
  userId: string,
  newestSentAt: Date | null,
  now: Date,
): Promise<boolean> {
  if (newestSentAt && getEpochDay(newestSentAt) === getEpochDay(now)) return false;
  return (await countMessages(database, userId)) >= MAX_STORED_MESSAGE_COUNT;
}
