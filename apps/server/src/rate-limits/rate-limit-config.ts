import { z } from 'zod';
import { parseVariable, type Environment } from '../environment';

export interface RateLimit {
  installPerHour: number;
  /** High, because a mobile carrier puts many phones behind one address. */
  ipPerHour: number;
  /** One network's share of `dailyBudget`. */
  ipPerDay: number;
  /** Requests from all clients together in one UTC day. */
  dailyBudget: number;
}

const DEFAULT_RATE_LIMITS = {
  chat: { installPerHour: 60, ipPerHour: 1200, dailyBudget: 100_000 },
  vision: { installPerHour: 60, ipPerHour: 600, dailyBudget: 30_000 },
  quote_check: { installPerHour: 60, ipPerHour: 600, dailyBudget: 100_000 },
  image: { installPerHour: 12, ipPerHour: 120, dailyBudget: 3000 },
  call: { installPerHour: 10, ipPerHour: 100, dailyBudget: 3000 },
  call_turn: { installPerHour: 200, ipPerHour: 2000, dailyBudget: 50_000 },
  narration: { installPerHour: 200, ipPerHour: 2000, dailyBudget: 50_000 },
  purchase: { installPerHour: 60, ipPerHour: 600, dailyBudget: 200_000 },
  sandbox_purchase: { installPerHour: 6, ipPerHour: 20, dailyBudget: 500 },
  report: { installPerHour: 20, ipPerHour: 200, dailyBudget: 20_000 },
} satisfies Record<string, Omit<RateLimit, 'ipPerDay'>>;

/** A policy, not a measurement: exhausting a budget takes at least 20 networks. */
const DEFAULT_NETWORK_SHARE = 0.05;
/** Keeps a very small budget usable from one address. */
const MIN_DEFAULT_IP_PER_DAY = 10;

export type Capability = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<Capability, RateLimit>;

/** Reads <CAPABILITY>_INSTALL_LIMIT, _IP_LIMIT, _IP_DAILY_LIMIT and _DAILY_BUDGET. */
export function parseRateLimits(environment: Environment): RateLimits {
  const entries = Object.entries(DEFAULT_RATE_LIMITS).map(([capability, defaults]) => {
    const parseLimit = (suffix: string, defaultValue: number): number =>
      parseVariable(
        `${capability.toUpperCase()}_${suffix}`,
        z.coerce.number().int().min(0).max(1_000_000_000).default(defaultValue),
        environment,
      );
    const dailyBudget = parseLimit('DAILY_BUDGET', defaults.dailyBudget);
    // A default must not override an hourly limit that the operator has raised.
    const defaultIpPerDay = Math.max(
      Math.ceil(dailyBudget * DEFAULT_NETWORK_SHARE),
      parseLimit('IP_LIMIT', MIN_DEFAULT_IP_PER_DAY),
    );
    const rateLimit: RateLimit = {
      installPerHour: parseLimit('INSTALL_LIMIT', defaults.installPerHour),
      ipPerHour: parseLimit('IP_LIMIT', defaults.ipPerHour),
      ipPerDay: parseLimit('IP_DAILY_LIMIT', defaultIpPerDay),
      dailyBudget,
    };
    return [capability, rateLimit];
  });
  return Object.fromEntries(entries) as RateLimits;
}
