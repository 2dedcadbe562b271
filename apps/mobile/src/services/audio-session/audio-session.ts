/** The phone has one audio session. Recitation, narration and calls hold it one at a time. */
export interface AudioSession {
  /**
   * Calls the previous holder's `onLoss`, which must stop its audio, before it returns the
   * function that releases the session.
   */
  acquireSession(onLoss: () => void): () => void;
}

export function createAudioSession(): AudioSession {
  let currentHolder: { onLoss: () => void } | undefined;
  return {
    acquireSession(onLoss) {
      const holder = { onLoss };
      currentHolder?.onLoss();
      currentHolder = holder;
      return () => {
        if (currentHolder === holder) currentHolder = undefined;
      };
    },
  };
}
