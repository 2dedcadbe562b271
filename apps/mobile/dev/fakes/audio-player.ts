import type { AudioPlayer, Playback, PlaybackListener } from '../../src/ports/audio-player';
import { getWavDurationMs } from './silent-wav';

function simulatePlayback(wav: Uint8Array, listener: PlaybackListener): Playback {
  let remainingMs = wav.length === 0 ? 0 : getWavDurationMs(wav);
  let state: 'playing' | 'paused' | 'ended' = 'paused';
  let resumeTime = 0;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function finishPlayback(): void {
    state = 'ended';
    if (wav.length === 0) listener.onError(new Error('audio file is empty or absent'));
    else listener.onFinish();
  }

  function startTimer(): void {
    state = 'playing';
    resumeTime = Date.now();
    endTimer = setTimeout(finishPlayback, remainingMs);
  }

  startTimer();
  return {
    pause() {
      if (state !== 'playing') return;
      state = 'paused';
      clearTimeout(endTimer);
      remainingMs -= Date.now() - resumeTime;
      listener.onPlayingChange?.(false);
    },
    resume() {
      if (state !== 'paused') return;
      startTimer();
      listener.onPlayingChange?.(true);
    },
    stop() {
      state = 'ended';
      clearTimeout(endTimer);
    },
  };
}

function decodeDataUri(uri: string): Uint8Array {
  const binaryText = atob(uri.slice(uri.indexOf(',') + 1));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

/** Makes no sound, and finishes after the WAV file's duration. Reads the fake file store's URIs. */
export function createFakeAudioPlayer(): AudioPlayer {
  return {
    playFile: (uri, listener) => simulatePlayback(decodeDataUri(uri), listener),
    playClip: simulatePlayback,
  };
}
