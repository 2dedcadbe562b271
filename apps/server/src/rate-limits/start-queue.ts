import { performance } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';

export interface StartQueue {
  /** Resolves at once unless an earlier request has just started. */
  waitForStart(): Promise<void>;
}

const SAMPLE_DURATION_MS = 20;
/** Chosen by judgement, then checked with `npm run benchmark -- mixed-load`. */
const MAX_UTILIZATION = 0.7;
/** A process that stays busy still starts one request a second. */
const MAX_SAMPLE_COUNT = 50;

/** The fraction of the next SAMPLE_DURATION_MS in which the event loop is not idle. */
async function sampleEventLoopUtilization(): Promise<number> {
  const start = performance.eventLoopUtilization();
  await delay(SAMPLE_DURATION_MS);
  return performance.eventLoopUtilization(start).utilization;
}

/**
 * Starts a burst of requests one at a time, each once the event loop has idle time. Started
 * together, they would saturate it and delay the audio of every call.
 */
export function createStartQueue(sampleUtilization = sampleEventLoopUtilization): StartQueue {
  const runInOrder = pLimit(1);

  async function waitForIdleTime(): Promise<void> {
    for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount++) {
      if ((await sampleUtilization()) <= MAX_UTILIZATION) return;
    }
  }

  return {
    waitForStart() {
      const start = runInOrder(() => undefined);
      void runInOrder(waitForIdleTime);
      return start;
    },
  };
}
