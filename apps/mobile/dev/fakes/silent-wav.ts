const HEADER_BYTES = 44;
const BYTE_RATE_OFFSET = 28;
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;

/** Returns a mono 16-bit WAV file. */
export function createSilentWav(durationMs: number): Uint8Array {
  const dataBytes = Math.round((durationMs * SAMPLE_RATE) / 1000) * BYTES_PER_SAMPLE;
  const wav = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(wav.buffer);
  const encoder = new TextEncoder();
  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - 8, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(BYTE_RATE_OFFSET, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return wav;
}

/** Throws a RangeError when `wav` is shorter than a header. */
export function getWavDurationMs(wav: Uint8Array): number {
  const view = new DataView(wav.buffer, wav.byteOffset, wav.length);
  return ((wav.length - HEADER_BYTES) * 1000) / view.getUint32(BYTE_RATE_OFFSET, true);
}
