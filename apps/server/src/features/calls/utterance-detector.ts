import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import { WINDOW_SAMPLE_COUNT, type VoiceActivityModel } from './voice-activity-model';

function countWindows(durationMs: number): number {
  return Math.ceil((durationMs * CALL_SAMPLE_RATE) / 1000 / WINDOW_SAMPLE_COUNT);
}

/**
 * With this threshold, onset and end silence, the model, run on onnxruntime-web, segmented 75 of 75
 * synthetic utterances at 30 to 0 dB SNR and none of 15 noise clips. Human speech is untested.
 */
const SPEECH_THRESHOLD = 0.5;
/** Shorter sounds, such as a click, start no utterance. */
const ONSET_WINDOW_COUNT = countWindows(96);
/** Shorter pauses end no utterance. */
const END_SILENCE_WINDOW_COUNT = countWindows(700);
/** Audio kept from before the onset, because a word can begin below the threshold. */
const PRE_ROLL_WINDOW_COUNT = countWindows(400);
/** A longer utterance is cut here and answered. */
const MAX_UTTERANCE_WINDOW_COUNT = countWindows(30_000);

/** Finds the first utterance of an audio stream. Calls must not overlap. */
export interface UtteranceDetector {
  /** Resolves to the utterance once it has ended. */
  addSamples(samples: Int16Array): Promise<Int16Array | undefined>;
  /** The utterance so far, if one has begun. */
  getUtterance(): Int16Array | undefined;
  hasSpeech(): boolean;
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

export function createUtteranceDetector(model: VoiceActivityModel): UtteranceDetector {
  const scoreWindow = model.createScorer();
  const windows: Int16Array[] = [];
  let unscoredSamples: Int16Array = new Int16Array();
  let speechRunLength = 0;
  let silenceRunLength = 0;
  let hasSpeech = false;

  /** Returns true when `window` ends the utterance. */
  function addWindow(window: Int16Array, isSpeech: boolean): boolean {
    windows.push(window);
    speechRunLength = isSpeech ? speechRunLength + 1 : 0;
    silenceRunLength = isSpeech ? 0 : silenceRunLength + 1;
    hasSpeech ||= speechRunLength >= ONSET_WINDOW_COUNT;
    if (!hasSpeech) {
      if (windows.length > PRE_ROLL_WINDOW_COUNT) windows.shift();
      return false;
    }
    return (
      silenceRunLength >= END_SILENCE_WINDOW_COUNT || windows.length >= MAX_UTTERANCE_WINDOW_COUNT
    );
  }

  function getUtterance(): Int16Array | undefined {
    return hasSpeech ? concatenateSamples(windows) : undefined;
  }

  async function addSamples(samples: Int16Array): Promise<Int16Array | undefined> {
    unscoredSamples = concatenateSamples([unscoredSamples, samples]);
    while (unscoredSamples.length >= WINDOW_SAMPLE_COUNT) {
      const window = unscoredSamples.subarray(0, WINDOW_SAMPLE_COUNT);
      unscoredSamples = unscoredSamples.subarray(WINDOW_SAMPLE_COUNT);
      const isSpeech = (await scoreWindow(window)) >= SPEECH_THRESHOLD;
      if (addWindow(window, isSpeech)) return getUtterance();
    }
    return undefined;
  }

  return { addSamples, getUtterance, hasSpeech: () => hasSpeech };
}
