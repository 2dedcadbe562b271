import { getVerseKey } from '@companion/scripture/verse-ids';
import type { ReciterId } from '@companion/scripture/word-timings';
import { BehaviorSubject } from 'rxjs';
import type { Dependencies } from '../../../../ports/dependencies';
import type { TrackListener, TrackSession, TrackStatus } from '../../../../ports/track-player';
import type { AudioSession } from '../../../../services/audio-session';
import { BASMALA_VERSE_ID, getAudioPath, getAudioUrl } from '../audio-files';
import type { RecitationLabels } from '../use-recitation-labels';
import { advanceCursor, type Cursor } from './cursor';

export interface PlaybackState {
  status: TrackStatus | 'failed' | 'offline';
  cursor: Cursor;
  positionMs: number;
}

interface PlayerOptions {
  reciterId: ReciterId;
  rate: number;
  isContinuous: boolean;
  labels: RecitationLabels;
}

export interface RecitationPlayer {
  /** Undefined while stopped. */
  state$: BehaviorSubject<PlaybackState | undefined>;
  play: (cursor: Cursor) => void;
  pause: () => void;
  /** Restarts the verse after a failure or a loss of the audio session. */
  resume: () => void;
  stop: () => void;
  setOptions: (options: PlayerOptions) => void;
}

/** Advances on the player's events alone, because Android suspends timers in the background. */
export function createRecitationPlayer(
  { connectivity, downloadStore, trackPlayer }: Dependencies,
  audioSession: AudioSession,
  initialOptions: PlayerOptions,
): RecitationPlayer {
  const state$ = new BehaviorSubject<PlaybackState | undefined>(undefined);
  let options = initialOptions;
  let trackSession: TrackSession | undefined;
  let releaseAudioSession: (() => void) | undefined;

  function updateState(changes: Partial<PlaybackState>): void {
    if (state$.value) state$.next({ ...state$.value, ...changes });
  }

  function getTrackUri({ verseId, isBasmala }: Cursor): string {
    const { reciterId } = options;
    const { surahNumber } = getVerseKey(verseId);
    const audioVerseId = isBasmala ? BASMALA_VERSE_ID : verseId;
    const fileUri = downloadStore.findUri(getAudioPath({ reciterId, surahNumber }, audioVerseId));
    return fileUri ?? getAudioUrl(reciterId, audioVerseId);
  }

  async function reportFailure(): Promise<void> {
    closeSession();
    updateState({ status: 'failed' });
    const isOnline = await connectivity.isOnline();
    if (!isOnline && state$.value?.status === 'failed') updateState({ status: 'offline' });
  }

  const trackListener: TrackListener = {
    onProgress: (status, positionMs) => updateState({ status, positionMs }),
    onError: () => void reportFailure().catch(console.warn),
    onTrackEnd() {
      const nextCursor = state$.value && advanceCursor(state$.value.cursor, options.isContinuous);
      if (nextCursor) playCursor(nextCursor);
      else stopPlayback();
    },
  };

  function openSession(): TrackSession {
    releaseAudioSession = audioSession.acquireSession(suspendPlayback);
    const session = trackPlayer.openSession(trackListener);
    session.setRate(options.rate);
    return session;
  }

  function closeSession(): void {
    trackSession?.close();
    trackSession = undefined;
    releaseAudioSession?.();
  }

  function playCursor(cursor: Cursor): void {
    const { labels, reciterId, isContinuous } = options;
    const nextCursor = advanceCursor(cursor, isContinuous);
    trackSession ??= openSession();
    trackSession.playTrack({
      uri: getTrackUri(cursor),
      nextUri: nextCursor && getTrackUri(nextCursor),
      title: labels.getVerseLabel(cursor.verseId),
      artist: labels.getReciterName(reciterId),
    });
    const status = state$.value?.status === 'playing' ? 'playing' : 'loading';
    state$.next({ status, cursor, positionMs: 0 });
  }

  function suspendPlayback(): void {
    closeSession();
    updateState({ status: 'paused', positionMs: 0 });
  }

  function stopPlayback(): void {
    closeSession();
    state$.next(undefined);
  }

  function resumePlayback(): void {
    if (!state$.value) return;
    if (!trackSession) return playCursor(state$.value.cursor);
    trackSession.resume();
    updateState({ status: 'playing' });
  }

  return {
    state$,
    play: playCursor,
    resume: resumePlayback,
    stop: stopPlayback,
    pause() {
      trackSession?.pause();
      updateState({ status: 'paused' });
    },
    setOptions(newOptions) {
      const hasNewReciter = newOptions.reciterId !== options.reciterId;
      options = newOptions;
      trackSession?.setRate(options.rate);
      if (!hasNewReciter || !state$.value) return;
      if (isRunning(state$.value.status)) playCursor(state$.value.cursor);
      else suspendPlayback();
    },
  };
}

export function isRunning(status: PlaybackState['status'] | undefined): boolean {
  return status === 'loading' || status === 'playing';
}
