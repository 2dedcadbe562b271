import type { TrackListener, TrackPlayer, TrackSession } from '../../src/ports/track-player';
import type { SimulatedDevice } from '../simulated-device';

const TRACK_DURATION_MS = 6000;
const UPDATE_INTERVAL_MS = 100;

function openSession(device: SimulatedDevice, listener: TrackListener): TrackSession {
  let isPlaying = false;
  let needsConnection = false;
  let positionMs = 0;

  function advancePlayback(): void {
    if (!isPlaying) return;
    const { isOnline, playbackRate } = device.getState();
    if (needsConnection && !isOnline) {
      isPlaying = false;
      return listener.onError(new Error('the device is offline'));
    }
    needsConnection = false;
    positionMs += UPDATE_INTERVAL_MS * playbackRate;
    if (positionMs < TRACK_DURATION_MS) listener.onProgress('playing', positionMs);
    else endTrack();
  }

  function endTrack(): void {
    isPlaying = false;
    listener.onTrackEnd();
  }

  const updateTimer = setInterval(advancePlayback, UPDATE_INTERVAL_MS);
  const unsubscribe = device.subscribe(({ playbackEvent }) => {
    if (!playbackEvent) return;
    device.setState({ playbackEvent: null });
    if (playbackEvent === 'end') return endTrack();
    if (playbackEvent === 'error') return listener.onError(new Error('decoding failed'));
    isPlaying = playbackEvent === 'resume';
    listener.onProgress(isPlaying ? 'playing' : 'paused', positionMs);
  });

  return {
    playTrack(track) {
      isPlaying = true;
      needsConnection = track.uri.startsWith('https:');
      positionMs = 0;
      device.setState({ lockScreenTrack: track });
    },
    pause() {
      isPlaying = false;
    },
    resume() {
      isPlaying = true;
    },
    setRate: (playbackRate) => device.setState({ playbackRate }),
    close() {
      clearInterval(updateTimer);
      unsubscribe();
      device.setState({ lockScreenTrack: null });
    },
  };
}

/** Makes no sound and no request. Every track lasts TRACK_DURATION_MS. */
export function createFakeTrackPlayer(device: SimulatedDevice): TrackPlayer {
  return { openSession: (listener) => openSession(device, listener) };
}
