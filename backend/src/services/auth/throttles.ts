import { hash } from 'node:crypto';
import type { Pool } from 'mysql2/promise';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerConfig } from '../../config.ts';
import { selectDatabaseName } from '../../db/queries.ts';
import { AppError } from '../../errors.ts';

const AUTH_WINDOW_SECONDS = 15 * 60;
const MAX_PASSWORD_ATTEMPT_COUNT = 10;
const RESET_WINDOW_SECONDS = 60 * 60;
const MAX_RESET_REQUEST_COUNT = 5;

interface Throttle {
  /** Throws `too_many_requests` once `subject` has used up its window. */
  consumeAttempt(subject: string): Promise<void>;
  clearAttempts(subject: string): Promise<void>;
}

export interface Throttles {
  requestsByAddress: Throttle;
  passwordAttemptsByEmail: Throttle;
  resetRequestsByEmail: Throttle;
}

function createThrottle(
  { pool, databaseName }: { pool: Pool; databaseName: string },
  keyPrefix: string,
  maxCount: number,
  windowSeconds: number,
): Throttle {
  const limiter = new RateLimiterMySQL({
    // The limiter needs the callback pool; with the promise pool it never answers.
    storeClient: pool.pool,
    storeType: 'pool',
    dbName: databaseName,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points: maxCount,
    duration: windowSeconds,
  });
  return {
    async consumeAttempt(subject) {
      try {
        await limiter.consume(hash('sha256', subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new AppError(
          'too_many_requests',
          `At most ${maxCount} attempts are allowed in ${windowSeconds} s`,
          {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          },
        );
      }
    },
    async clearAttempts(subject) {
      await limiter.delete(hash('sha256', subject));
    },
  };
}

export async function createThrottles(pool: Pool, config: ServerConfig): Promise<Throttles> {
  const store = { pool, databaseName: await selectDatabaseName(pool) };
  return {
    requestsByAddress: createThrottle(
      store,
      'address',
      config.AUTH_MAX_REQUESTS_PER_WINDOW,
      AUTH_WINDOW_SECONDS,
    ),
    passwordAttemptsByEmail: createThrottle(
      store,
      'password',
      MAX_PASSWORD_ATTEMPT_COUNT,
      AUTH_WINDOW_SECONDS,
    ),
    resetRequestsByEmail: createThrottle(
      store,
      'reset',
      MAX_RESET_REQUEST_COUNT,
      RESET_WINDOW_SECONDS,
    ),
  };
}
