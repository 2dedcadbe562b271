import { expect, it } from 'vitest';
import { justifyLine } from './justify-line';

it('widens the gaps of a short line, from right to left', () => {
  expect(justifyLine([5000, 4000, 6000])).toEqual({ scaleX: 1, offsets: [11_200, 6600, 0] });
});

it('compresses a line that is wider than the page', () => {
  expect(justifyLine([9000, 8900])).toEqual({ scaleX: 0.9, offsets: [9000, 0] });
});

it('centres a line that has its own width', () => {
  expect(justifyLine([3000, 3000], 8200)).toEqual({ scaleX: 1, offsets: [9200, 4000] });
});

it('centres a single word', () => {
  expect(justifyLine([4200]).offsets).toEqual([6000]);
});
