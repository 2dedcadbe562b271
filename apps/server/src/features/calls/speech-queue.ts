import pLimit from 'p-limit';
import { containsArabicPassage } from '../chat';

/** The prompt asks for three sentences. Text beyond these limits is shown and not spoken. */
const MAX_SENTENCE_COUNT = 12;
const MAX_SENTENCE_LENGTH = 1000;

interface SpeechQueue {
  /** Starts synthesis at once. */
  addSentence(text: string): void;
  /** Resolves when every sentence has been sent, or rejects with the first failure. */
  waitUntilSent(): Promise<void>;
}

/** Synthesizes sentences concurrently and sends them in order. */
export function createSpeechQueue(
  synthesizeSpeech: (text: string) => Promise<Buffer>,
  sendSentence: (text: string, wav: Buffer) => void,
): SpeechQueue {
  let sentenceCount = 0;
  let hasFailed = false;
  const runInOrder = pLimit(1);
  const sends: Promise<void>[] = [];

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
    addSentence(text) {
      sentenceCount += 1;
      if (sentenceCount > MAX_SENTENCE_COUNT || text.length > MAX_SENTENCE_LENGTH) return;
      // The spoken style removes Arabic from a summary, but a refusal can still quote a verse.
      if (containsArabicPassage(text)) return;
      const synthesis = synthesizeSpeech(text);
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
