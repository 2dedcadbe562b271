import { computeScrollOffset } from './compute-scroll-offset';

it.each([
  ['does not scroll a text that fits', 100, 0.9, 0],
  ['centres the spoken line of a long text', 600, 0.5, 300],
  ['stops at the end of the text', 600, 1, 400],
])('%s', (_title, textHeight, spokenFraction, expectedOffset) => {
  const layout = { viewportHeight: 400, textTop: 200, textHeight };

  expect(computeScrollOffset(layout, spokenFraction)).toBe(expectedOffset);
});
