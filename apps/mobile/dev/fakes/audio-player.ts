import type { AudioPlayer, Playback, PlaybackListener } from '../../src/ports/audio-player';
import { getWavDurationMs } from './silent-wav';

const PROGRESS_INTERVAL_MS = 500;

function simulatePlayback(wav: Uint8Array, listener: PlaybackListener): Playback {
  const durationMs = wav.length === 0 ? 0 : getWavDurationMs(wav);
  let remainingMs = durationMs;
  let state: 'playing' | 'paused' | 'ended' = 'paused';
  let resumeTime = 0;
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  function clearTimers(): void {
    clearTimeout(endTimer);
    clearInterval(progressTimer);
  }

  function reportProgress(): void {
    listener.onProgress?.((durationMs - remainingMs + Date.now() - resumeTime) / durationMs);
  }

  function finishPlayback(): void {
    state = 'ended';
    clearTimers();
    if (wav.length === 0) listener.onError(new Error('audio file is empty or absent'));
    else listener.onFinish();
  }

  function startTimers(): void {
    state = 'playing';
    resumeTime = Date.now();
    endTimer = setTimeout(finishPlayback, remainingMs);
    progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  }

  startTimers();
  return {
    pause() {
      if (state !== 'playing') return;
      state = 'paused';
      clearTimers();
      remainingMs -= Date.now() - resumeTime;
      listener.onPlayingChange?.(false);
    },
    resume() {
      if (state !== 'paused') return;
      startTimers();
      listener.onPlayingChange?.(true);
    },
    stop() {
      state = 'ended';
      clearTimers();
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
