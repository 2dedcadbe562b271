/** No method is called before the playback is returned, or after `onFinish`, `onError` or `Playback.stop`. */
export interface PlaybackListener {
  onFinish(): void;
  onError(error: unknown): void;
  /** Also reports a pause by the system, as for a phone call or unplugged headphones. */
  onPlayingChange?(isPlaying: boolean): void;
  /** Reports the share that has been played, from 0 to 1, about twice a second while playing. */
  onProgress?(fraction: number): void;
}

/** Every method does nothing once playback has finished, failed or been stopped. */
export interface Playback {
  pause(): void;
  resume(): void;
  stop(): void;
}

export interface AudioPlayer {
  /** Plays a stored file, also in silent mode, and pauses other apps' audio. */
  playFile(uri: string, listener: PlaybackListener): Playback;
  /** Plays a WAV file held in memory within the audio session of the open microphone. */
  playClip(wav: Uint8Array, listener: PlaybackListener): Playback;
}
