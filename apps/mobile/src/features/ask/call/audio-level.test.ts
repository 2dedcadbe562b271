import { computeAudioLevel } from './audio-level';

it.each([
  ['no samples', [], 0],
  ['silence', [0, 0], 0],
  ['quiet speech', [437, -437], 0.5],
  ['full scale', [32_767, -32_768], 1],
])('computes the level of %s', (_name, samples, expectedLevel) => {
  expect(computeAudioLevel(Int16Array.from(samples))).toBeCloseTo(expectedLevel);
});
