import wavefile from 'wavefile';

/** Returns a mono 16-bit WAV file. */
export function encodeWav(samples: Int16Array, sampleRate: number): Buffer {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, sampleRate, '16', []);
  // The bytes are already little-endian PCM. Packing them again would block for 4 ms per second.
  const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  Object.assign(wav.data, { samples: bytes });
  return Buffer.from(wav.toBuffer());
}

/**
 * A server that streams a WAV file writes placeholder lengths into its header, from which a
 * player computes a wrong duration. Throws when `bytes` is not a WAV file or has no samples.
 */
export function rewriteWavHeader(bytes: Uint8Array): Buffer {
  const wav = new wavefile.WaveFile(bytes);
  const { samples } = wav.data as { samples: Uint8Array };
  if (samples.length === 0) throw new Error('WAV file has no samples');
  return Buffer.from(wav.toBuffer());
}
