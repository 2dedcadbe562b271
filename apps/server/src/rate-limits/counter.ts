import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError, createDatabaseError } from '../http/api-error';
import type { Capability } from './rate-limit-config';

export interface Counter {
  capability: Capability;
  key: string;
  limit: number;
  durationSeconds: number;
  /** Completes the error message, such as "per install per hour". */
  unit: string;
}

/** Undoes one increment. It acts at most once and never rejects. */
export type RefundFunction = () => Promise<void>;

/** Throws a `rate_limited` ApiError at the limit, and a 503 ApiError without the database. */
export async function incrementCounter(pool: pg.Pool, counter: Counter): Promise<RefundFunction> {
  const { capability, key, limit, durationSeconds, unit } = counter;
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: capability,
    points: limit,
    duration: durationSeconds,
  });
  const { consumedPoints, msBeforeNext } = await limiter
    .consume(key)
    .catch((rejection: unknown) => {
      if (rejection instanceof RateLimiterRes) return rejection;
      throw createDatabaseError(rejection);
    });
  const expiryTime = Date.now() + msBeforeNext;
  let isRefunded = false;

  async function refundIncrement(): Promise<void> {
    if (isRefunded || Date.now() >= expiryTime) return;
    isRefunded = true;
    // A lost refund costs the client one request, and must not replace the request's own error.
    await limiter.reward(key).catch(() => undefined);
  }

  if (consumedPoints <= limit) return refundIncrement;
  // The library also counts a rejected attempt, which would absorb another request's refund.
  await refundIncrement();
  throw new ApiError('rate_limited', `${capability} requests must be <= ${limit} ${unit}`, {
    retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
  });
}
