import { Gauge, type Registry } from 'prom-client';
import type { Database } from '../database/database';
import type { RateLimits } from './rate-limit-config';
import { BUDGET_KEY } from './rate-limiter';

/** Reads the counters that all replicas share. Has no samples while the database is unavailable. */
export function registerBudgetGauge(
  registry: Registry,
  database: Database,
  rateLimits: RateLimits,
): void {
  new Gauge({
    name: 'companion_daily_budget_remaining',
    help: 'Requests that all clients together may still make in this UTC day',
    labelNames: ['capability'],
    registers: [registry],
    async collect() {
      this.reset();
      const counters = await database
        .selectFrom('rate_limits')
        .select(['key', 'points'])
        .where('key', 'in', Object.keys(rateLimits).map(getCounterKey))
        .where('expire', '>', Date.now())
        .execute()
        .catch(() => undefined);
      if (!counters) return;
      for (const [capability, { dailyBudget }] of Object.entries(rateLimits)) {
        const counter = counters.find(({ key }) => key === getCounterKey(capability));
        this.set({ capability }, dailyBudget - (counter?.points ?? 0));
      }
    },
  });
}

function getCounterKey(capability: string): string {
  return `${capability}:${BUDGET_KEY}`;
}
