import { expect, it } from 'vitest';
import wavefile from 'wavefile';
import { encodeWav } from './wav';

it('encodes a view of a larger buffer to the same bytes as wavefile does', () => {
  const samples = Int16Array.of(9, -32_768, -1, 32_767, 9).subarray(1, 4);
  const expectedWav = new wavefile.WaveFile();
  expectedWav.fromScratch(1, 16_000, '16', samples);

  expect(encodeWav(samples, 16_000)).toEqual(Buffer.from(expectedWav.toBuffer()));
});
