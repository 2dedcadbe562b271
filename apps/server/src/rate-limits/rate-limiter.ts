import type pg from 'pg';
import type { KeyedHashFunction } from '../database/keyed-hash';
import type { Client } from '../http/client';
import { incrementCounter, type Counter, type RefundFunction } from './counter';
import { DEVICE_PREFIX_LENGTH, getNetworkKey, SITE_PREFIX_LENGTH } from './network-key';
import type { Capability, RateLimit, RateLimits } from './rate-limit-config';

/** The charges for one use of a capability. Over a limit, a charge throws `rate_limited`. */
export interface Quota {
  chargeHourlyLimits(): Promise<void>;
  /** The budget of all clients, and the share of it that the client's network may use. */
  chargeDailyBudget(): Promise<void>;
  /** For a use that needed no model work. */
  refundDailyBudget(): Promise<void>;
  /** For a failure on our side. The address's hourly charge remains, and bounds the retries. */
  refundFailure(): Promise<void>;
}

export interface RateLimiter {
  createQuota(capability: Capability, client: Client): Quota;
}

type CounterName = keyof RateLimit;

export const BUDGET_KEY = 'budget';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

export function createRateLimiter(
  pool: pg.Pool,
  rateLimits: RateLimits,
  computeKeyedHash: KeyedHashFunction,
): RateLimiter {
  function getCounter(name: CounterName, capability: Capability, client: Client): Counter {
    const deviceKey = getNetworkKey(client.ipAddress, DEVICE_PREFIX_LENGTH);
    const siteKey = getNetworkKey(client.ipAddress, SITE_PREFIX_LENGTH);
    const secondsUntilUtcMidnight = DAY_SECONDS - (Math.floor(Date.now() / 1000) % DAY_SECONDS);
    const scopes = {
      installPerHour: {
        key: computeKeyedHash(`${capability}:install:${client.installId}`),
        durationSeconds: HOUR_SECONDS,
        unit: 'per install per hour',
      },
      ipPerHour: {
        key: computeKeyedHash(`${capability}:ip:${deviceKey}`),
        durationSeconds: HOUR_SECONDS,
        unit: 'per IP address per hour',
      },
      ipPerDay: {
        key: computeKeyedHash(`${capability}:ip_day:${siteKey}`),
        durationSeconds: secondsUntilUtcMidnight,
        unit: 'per IP address per day',
      },
      dailyBudget: {
        key: BUDGET_KEY,
        durationSeconds: secondsUntilUtcMidnight,
        unit: 'per day for all clients',
      },
    };
    return { capability, limit: rateLimits[capability][name], ...scopes[name] };
  }

  function createQuota(capability: Capability, client: Client): Quota {
    const refunds: Partial<Record<CounterName, RefundFunction>> = {};

    async function refundCounters(names: CounterName[]): Promise<void> {
      await Promise.all(names.map(async (name) => refunds[name]?.()));
    }

    function refundFailure(): Promise<void> {
      return refundCounters(['installPerHour', 'ipPerDay', 'dailyBudget']);
    }

    /** Narrowest first, so that a client over its own limit spends no shared allowance. */
    async function chargeCounters(names: CounterName[]): Promise<void> {
      try {
        for (const name of names) {
          refunds[name] = await incrementCounter(pool, getCounter(name, capability, client));
        }
      } catch (error) {
        await refundFailure();
        throw error;
      }
    }

    return {
      chargeHourlyLimits: () => chargeCounters(['installPerHour', 'ipPerHour']),
      chargeDailyBudget: () => chargeCounters(['ipPerDay', 'dailyBudget']),
      refundDailyBudget: () => refundCounters(['ipPerDay', 'dailyBudget']),
      refundFailure,
    };
  }

  return { createQuota };
}
