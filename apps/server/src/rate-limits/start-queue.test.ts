import { expect, it, vi } from 'vitest';
import { createStartQueue } from './start-queue';

/** Returns `utilizations` in order, and then never resolves. */
function createSampler(utilizations: number[]) {
  const sampleUtilization = vi.fn(() => new Promise<number>(() => undefined));
  for (const utilization of utilizations) sampleUtilization.mockResolvedValueOnce(utilization);
  return sampleUtilization;
}

/** The number of two concurrent requests that start. */
async function countStarts(utilizations: number[]) {
  const queue = createStartQueue(createSampler(utilizations));
  const onStart = vi.fn();
  void queue.waitForStart().then(onStart);
  void queue.waitForStart().then(onStart);
  await new Promise(setImmediate);
  return onStart.mock.calls.length;
}

it('holds the second request while the event loop is busy', async () => {
  expect(await countStarts([1, 0.9])).toBe(1);
});

it('starts the second request once the event loop has idle time', async () => {
  expect(await countStarts([1, 0.5])).toBe(2);
});

it('starts the second request when the event loop stays busy for 50 samples', async () => {
  expect(await countStarts(Array(50).fill(1))).toBe(2);
});
