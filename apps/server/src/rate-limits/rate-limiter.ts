import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { KeyedHashFunction } from '../database/keyed-hash';
import { ApiError, createDatabaseError } from '../http/api-error';
import type { Client } from '../http/client';
import { getNetworkKey } from './network-key';
import type { Capability, RateLimits } from './rate-limit-config';

export interface RateLimiter {
  /** Counts one use, or throws a `rate_limited` ApiError. Fails closed without the database. */
  consume(capability: Capability, client: Client): Promise<void>;
}

interface Counter {
  key: string;
  limit: number;
  durationSeconds: number;
  unit: string;
}

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

export function createRateLimiter(
  pool: pg.Pool,
  rateLimits: RateLimits,
  computeKeyedHash: KeyedHashFunction,
): RateLimiter {
  /** Narrowest first, so that a client over its own limit spends nobody else's allowance. */
  function listCounters(capability: Capability, { installId, ipAddress }: Client): Counter[] {
    const { installPerHour, ipPerHour, dailyBudget } = rateLimits[capability];
    return [
      {
        key: computeKeyedHash(`${capability}:install:${installId}`),
        limit: installPerHour,
        durationSeconds: HOUR_SECONDS,
        unit: 'per install per hour',
      },
      {
        key: computeKeyedHash(`${capability}:ip:${getNetworkKey(ipAddress)}`),
        limit: ipPerHour,
        durationSeconds: HOUR_SECONDS,
        unit: 'per IP address per hour',
      },
      {
        key: 'budget',
        limit: dailyBudget,
        durationSeconds: DAY_SECONDS - (Math.floor(Date.now() / 1000) % DAY_SECONDS),
        unit: 'per day for all clients',
      },
    ];
  }

  async function incrementCounter(capability: Capability, counter: Counter): Promise<void> {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: capability,
      points: counter.limit,
      duration: counter.durationSeconds,
    });
    try {
      await limiter.consume(counter.key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw createDatabaseError(rejection);
      throw new ApiError(
        'rate_limited',
        `${capability} requests must be <= ${counter.limit} ${counter.unit}`,
        { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
      );
    }
  }

  return {
    async consume(capability, client) {
      for (const counter of listCounters(capability, client)) {
        await incrementCounter(capability, counter);
      }
    },
  };
}
