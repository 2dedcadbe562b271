export interface Track {
  /** An HTTPS URL or a file URI. */
  uri: string;
  /** Buffered while this track plays. */
  nextUri: string | undefined;
  /** `title` and `artist` appear on the lock screen. */
  title: string;
  artist: string;
}

export type TrackStatus = 'loading' | 'playing' | 'paused';

/** No method is called synchronously, or after `TrackSession.close`. */
export interface TrackListener {
  /** Called about every 100 ms, and when the lock screen or the system pauses or resumes. */
  onProgress(status: TrackStatus, positionMs: number): void;
  onTrackEnd(): void;
  onError(error: unknown): void;
}

export interface TrackSession {
  /** Replaces the current track. */
  playTrack(track: Track): void;
  pause(): void;
  resume(): void;
  /** Also applies to later tracks. `rate` must be <= 2. */
  setRate(rate: number): void;
  /** Also removes the lock-screen controls. */
  close(): void;
}

/** Plays consecutive tracks, also in silent mode and with the screen locked. */
export interface TrackPlayer {
  /** Call it in the foreground: Android does not start its playback service from the background. */
  openSession(listener: TrackListener): TrackSession;
}
