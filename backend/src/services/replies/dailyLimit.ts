import type { Database } from '../../db/queries.ts';
import { addMilliseconds, DAY_MS } from '../../domain/clock.ts';
import { AppError } from '../../errors.ts';
import { insertUsage, selectUsage } from '../../repositories/messageUsage.ts';
import { isStorageLimitReached, MAX_STORED_MESSAGE_COUNT } from './storageLimit.ts';

const DAILY_MESSAGE_LIMIT = 60;
const DAILY_STORED_CRISIS_TURN_LIMIT = 60;

function getWindowStart(now: Date): Date {
  return addMilliseconds(now, -DAY_MS);
}

export async function getRemainingMessageCount(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { sendCount } = await selectUsage(database, userId, 'message', getWindowStart(now));
  return Math.max(0, DAILY_MESSAGE_LIMIT - sendCount);
}

/** Records one send and returns how many remain. The caller holds the user lock. */
export async function consumeDailyMessage(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const windowStart = getWindowStart(now);
  const { sendCount, oldestSentAt, newestSentAt } = await selectUsage(
    transaction,
    userId,
    'message',
    windowStart,
  );
  if (oldestSentAt && sendCount >= DAILY_MESSAGE_LIMIT) {
    throw new AppError(
      'daily_limit_reached',
      `A user can send at most ${DAILY_MESSAGE_LIMIT} messages in 24 hours`,
      {
        retryAfterSeconds: Math.ceil((oldestSentAt.getTime() - windowStart.getTime()) / 1000),
      },
    );
  }
  if (await isStorageLimitReached(transaction, userId, newestSentAt, now)) {
    throw new AppError(
      'conversation_limit_reached',
      `The conversations of a user can hold at most ${MAX_STORED_MESSAGE_COUNT} messages`,
    );
  }
  await insertUsage(transaction, userId, 'message', now);
  return DAILY_MESSAGE_LIMIT - sendCount - 1;
}

/** Crisis turns bypass the daily limit and have their own. Returns false if one cannot be stored. */
export async function consumeCrisisStorage(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<boolean> {
  const { sendCount, newestSentAt } = await selectUsage(
    transaction,
    userId,
    'crisis',
    getWindowStart(now),
  );
  if (sendCount >= DAILY_STORED_CRISIS_TURN_LIMIT) return false;
  if (await isStorageLimitReached(transaction, userId, newestSentAt, now)) return false;
  await insertUsage(transaction, userId, 'crisis', now);
  return true;
}
