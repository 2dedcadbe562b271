import {
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
import type {
  Track,
  TrackListener,
  TrackPlayer,
  TrackSession,
  TrackStatus,
} from '../ports/track-player';

const UPDATE_INTERVAL_MS = 100;

function getTrackStatus(status: AudioStatus, isPauseRequested: boolean): TrackStatus {
  if (status.isBuffering || !status.isLoaded) return isPauseRequested ? 'paused' : 'loading';
  // iOS reports a pause just before it reports the end.
  const isEnding = (status.duration - status.currentTime) * 1000 < UPDATE_INTERVAL_MS;
  return status.playing || (isEnding && !isPauseRequested) ? 'playing' : 'paused';
}

/** Replaces the source of one player, because expo-audio's playlist has no lock-screen controls. */
function openSession(listener: TrackListener): TrackSession {
  // The mode is global, and narration and calls replace it.
  const modeChange = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  const player = createAudioPlayer(null, {
    updateInterval: UPDATE_INTERVAL_MS,
    // Otherwise iOS deactivates the session after each track, and suspends an app in the background.
    keepAudioSessionActive: true,
  });
  let isClosed = false;
  let isPauseRequested = false;
  let hasLockScreenControls = false;
  let rate = 1;
  let retainedUris: string[] = [];

  function runCommand(command: () => void): void {
    modeChange
      .then(() => {
        if (!isClosed) command();
      })
      .catch((error: unknown) => {
        if (!isClosed) listener.onError(error);
      });
  }

  /** Android keeps a preloaded source in memory until it is cleared. */
  function retainUris(uris: string[]): void {
    for (const uri of retainedUris) {
      if (!uris.includes(uri)) clearPreloadedSource({ uri }).catch(console.warn);
    }
    retainedUris = uris;
  }

  function startPlayer(): void {
    isPauseRequested = false;
    player.play();
  }

  function loadTrack({ uri, nextUri, title, artist }: Track): void {
    // While playing, `replace` on iOS starts the new source later, even after a pause.
    if (player.playing) player.pause();
    player.replace({ uri });
    if (hasLockScreenControls) player.updateLockScreenMetadata({ title, artist });
    else player.setActiveForLockScreen(true, { title, artist });
    hasLockScreenControls = true;
    startPlayer();

    retainUris(nextUri ? [uri, nextUri] : [uri]);
    // A failed preload is repeated, and then reported, when its track starts.
    if (nextUri) preload({ uri: nextUri }).catch(() => undefined);
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return listener.onError(new Error(status.error));
    if (status.didJustFinish) return listener.onTrackEnd();
    // iOS resumes at normal speed after an interruption.
    if (status.playing && status.playbackRate !== rate) player.setPlaybackRate(rate);
    listener.onProgress(getTrackStatus(status, isPauseRequested), status.currentTime * 1000);
  });

  return {
    playTrack: (track) => runCommand(() => loadTrack(track)),
    resume: () => runCommand(startPlayer),
    pause: () =>
      runCommand(() => {
        isPauseRequested = true;
        player.pause();
      }),
    setRate(newRate) {
      rate = newRate;
      runCommand(() => player.setPlaybackRate(rate));
    },
    close() {
      isClosed = true;
      subscription.remove();
      retainUris([]);
      player.pause();
      player.clearLockScreenControls();
      // On Android `remove` only unregisters the player and `release` only frees it.
      player.remove();
      player.release();
    },
  };
}

export function createTrackPlayer(): TrackPlayer {
  return { openSession };
}
