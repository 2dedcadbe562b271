import type { AudioPlayer, Playback } from '../../../ports/audio-player';
import type { SpokenSentence } from '../../../ports/call-service';

interface ReplyListener {
  onSentenceStart(text: string): void;
  /** Playback ends there, because a reply with a missing sentence could change its meaning. */
  onError(): void;
  onFinish(): void;
}

/** Plays the sentences of one reply in order, as they arrive. */
export interface ReplyPlayer {
  addSentence(sentence: SpokenSentence): void;
  /** No more sentences follow, so `onFinish` is called once the last has played. */
  markComplete(): void;
  stop(): void;
}

export function createReplyPlayer(audioPlayer: AudioPlayer, listener: ReplyListener): ReplyPlayer {
  const queuedSentences: SpokenSentence[] = [];
  let playback: Playback | undefined;
  let isComplete = false;
  let hasFailed = false;

  function handleError(): void {
    hasFailed = true;
    listener.onError();
    playNextSentence();
  }

  function playNextSentence(): void {
    playback = undefined;
    const sentence = hasFailed ? undefined : queuedSentences.shift();
    if (sentence) {
      listener.onSentenceStart(sentence.text);
      playback = audioPlayer.playClip(sentence.wav, {
        onFinish: playNextSentence,
        onError: handleError,
      });
    } else if (isComplete) {
      listener.onFinish();
    }
  }

  return {
    addSentence(sentence) {
      queuedSentences.push(sentence);
      if (!playback) playNextSentence();
    },
    markComplete() {
      isComplete = true;
      if (!playback) playNextSentence();
    },
    stop: () => playback?.stop(),
  };
}
