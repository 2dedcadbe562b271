import {
  createAudioPlayer as createNativePlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
  type InterruptionMode,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AudioPlayer, Playback, PlaybackListener } from '../ports/audio-player';

interface PlaybackSource {
  uri: string;
  keepAudioSessionActive: boolean;
  prepare(): Promise<void>;
  dispose?(): void;
}

function setPlaybackMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode,
  });
}

function startPlayback(source: PlaybackSource, listener: PlaybackListener): Playback {
  let player: NativePlayer | undefined;
  let isStopped = false;
  let shouldPlay = true;
  let isPlaying = false;

  function stopPlayback(): void {
    if (isStopped) return;
    isStopped = true;
    player?.pause();
    // On Android `remove` only unregisters the player and `release` only frees it.
    player?.remove();
    player?.release();
    player = undefined;
    source.dispose?.();
  }

  function handleError(error: unknown): void {
    if (isStopped) return;
    stopPlayback();
    listener.onError(error);
  }

  function handleStatus(status: AudioStatus): void {
    const { error, didJustFinish, playing, currentTime, duration } = status;
    if (isStopped) return;
    if (error) {
      handleError(new Error(error));
    } else if (didJustFinish) {
      stopPlayback();
      listener.onFinish();
    } else if (playing !== isPlaying) {
      isPlaying = playing;
      listener.onPlayingChange?.(playing);
    } else if (playing && duration > 0) {
      listener.onProgress?.(currentTime / duration);
    }
  }

  async function loadPlayer(): Promise<void> {
    await source.prepare();
    if (isStopped) return;
    const { uri, keepAudioSessionActive } = source;
    player = createNativePlayer({ uri }, { keepAudioSessionActive });
    player.addListener('playbackStatusUpdate', handleStatus);
    if (shouldPlay) player.play();
  }

  loadPlayer().catch(handleError);
  return {
    stop: stopPlayback,
    pause() {
      shouldPlay = false;
      player?.pause();
    },
    resume() {
      shouldPlay = true;
      try {
        player?.play();
      } catch (error) {
        // iOS refuses to activate the audio session during a phone call.
        handleError(error);
      }
    },
  };
}

export function createAudioPlayer(): AudioPlayer {
  return {
    playFile(uri, listener) {
      const source: PlaybackSource = {
        uri,
        keepAudioSessionActive: false,
        // A call leaves the session in its recording category, so the mode is set every time.
        prepare: () => setPlaybackMode('doNotMix'),
      };
      return startPlayback(source, listener);
    },
    playClip(wav, listener) {
      // Given a data URI, expo-audio on iOS writes a temporary file that it never deletes.
      const file = new File(Paths.cache, `${randomUUID()}.wav`);
      const source: PlaybackSource = {
        uri: file.uri,
        // Otherwise iOS deactivates the session after each clip, which stops the microphone.
        keepAudioSessionActive: true,
        async prepare() {
          file.create();
          file.write(wav);
          // On Android the player would take audio focus from the microphone, which pauses it.
          // On iOS any mode would replace the microphone's session category.
          if (Platform.OS === 'android') await setPlaybackMode('mixWithOthers');
        },
        dispose() {
          if (file.exists) file.delete();
        },
      };
      return startPlayback(source, listener);
    },
  };
}
