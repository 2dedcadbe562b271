import { expect, it } from 'vitest';
import { createMemoryBudget } from './memory-budget';

it('refuses a reservation beyond the capacity', () => {
  const budget = createMemoryBudget(100);
  budget.reserveBytes(100);

  expect(() => budget.reserveBytes(1)).toThrow('MEDIA_MEMORY_MB');
});

it('refuses one network more than half', () => {
  const budget = createMemoryBudget(100);
  budget.reserveBytes(50, 'first');

  expect(() => budget.reserveBytes(1, 'first')).toThrow('MEDIA_MEMORY_MB');
});

it('frees a reservation only once', () => {
  const budget = createMemoryBudget(100);
  const releaseBytes = budget.reserveBytes(100);
  releaseBytes();
  budget.reserveBytes(100);

  releaseBytes();

  expect(() => budget.reserveBytes(1)).toThrow('MEDIA_MEMORY_MB');
});
