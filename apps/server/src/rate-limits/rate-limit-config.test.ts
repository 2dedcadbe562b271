import { expect, it } from 'vitest';
import { parseRateLimits } from './rate-limit-config';

it.each([
  [{}, 150],
  [{ IMAGE_DAILY_BUDGET: '10000' }, 500],
  [{ IMAGE_DAILY_BUDGET: '20' }, 10],
  [{ IMAGE_IP_LIMIT: '400' }, 400],
  [{ IMAGE_IP_DAILY_LIMIT: '7' }, 7],
])('given %o allows one network %i images a day', (environment, expectedLimit) => {
  expect(parseRateLimits(environment).image.ipPerDay).toBe(expectedLimit);
});
