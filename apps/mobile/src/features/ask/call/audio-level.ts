const INT16_FULL_SCALE = 32_768;
const MIN_DECIBELS = -55;
const MAX_DECIBELS = -20;

/** Maps loudness to a range from 0, a quiet room, to 1, speech close to the phone. */
export function computeAudioLevel(samples: Int16Array): number {
  if (samples.length === 0) return 0;
  const meanSquare = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;
  const decibels = 20 * Math.log10(Math.sqrt(meanSquare) / INT16_FULL_SCALE);
  return Math.min(1, Math.max(0, (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS)));
}
