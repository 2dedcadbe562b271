import pLimit from 'p-limit';
import { findArabicRuns } from '../../grounding/arabic-runs';
import type { SpeechOutput } from '../chat';

/** The prompt asks for at most eight sentences. Text beyond these limits is shown and not spoken. */
const MAX_SENTENCE_COUNT = 12;
const MAX_SENTENCE_LENGTH = 1000;

interface SpeechQueue extends SpeechOutput {
  /** Resolves when every sentence has been sent, or rejects with the first failure. */
  waitUntilSent(): Promise<void>;
}

/** A synthetic voice must not recite scripture, even when the wording is correct. */
function isSpeakable(text: string): boolean {
  return text.length <= MAX_SENTENCE_LENGTH && findArabicRuns(text).length === 0;
}

/** Synthesizes sentences concurrently, and sends those that are added in their order. */
export function createSpeechQueue(
  synthesizeSpeech: (text: string) => Promise<Buffer>,
  sendSentence: (text: string, wav: Buffer) => void,
): SpeechQueue {
  let sentenceCount = 0;
  let hasFailed = false;
  const runInOrder = pLimit(1);
  const sends: Promise<void>[] = [];
  const preparedClips = new Map<string, Promise<Buffer>>();

  /** Sends nothing after a failed sentence, because a gap could change the answer's meaning. */
  async function sendWhenSynthesized(text: string, synthesis: Promise<Buffer>): Promise<void> {
    if (hasFailed) return;
    try {
      sendSentence(text, await synthesis);
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  }

  return {
    prepareSentence(text) {
      if (preparedClips.has(text) || preparedClips.size >= MAX_SENTENCE_COUNT || !isSpeakable(text))
        return;
      const synthesis = synthesizeSpeech(text);
      preparedClips.set(text, synthesis);
      // Nothing awaits the clip of a sentence that fails verification.
      void Promise.allSettled([synthesis]);
    },
    addSentence(text) {
      sentenceCount += 1;
      if (sentenceCount > MAX_SENTENCE_COUNT || !isSpeakable(text)) return;
      const synthesis = preparedClips.get(text) ?? synthesizeSpeech(text);
      const send = runInOrder(sendWhenSynthesized, text, synthesis);
      sends.push(send);
      // A failure before `waitUntilSent` is called must not be an unhandled rejection.
      void Promise.allSettled([synthesis, send]);
    },
    async waitUntilSent() {
      await Promise.all(sends);
    },
  };
}
