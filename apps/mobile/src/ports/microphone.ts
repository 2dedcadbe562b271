export interface MicrophoneListener {
  /** About 100 ms of mono audio at CALL_SAMPLE_RATE, without echo cancellation. */
  onSamples(samples: Int16Array): void;
  /** The system took the microphone, as for a phone call, or it stopped delivering. Capture does not resume. */
  onInterruption(): void;
}

export interface Microphone {
  /** Resolves to false when the user denies access, now or earlier. */
  requestPermission(): Promise<boolean>;
  /** Streams audio until `signal` aborts, and writes no file. Rejects when capture cannot start. */
  startCapture(listener: MicrophoneListener, signal: AbortSignal): Promise<void>;
}
