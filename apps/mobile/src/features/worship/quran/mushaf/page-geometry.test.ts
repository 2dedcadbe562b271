import { computePageGeometry, getLineTop, PAGE_WIDTH } from './page-geometry';

it.each([
  [320, 420],
  [390, 730],
  [1024, 600],
])('fits 15 lines into %i × %i', (width, height) => {
  const geometry = computePageGeometry(width, height);

  expect(Math.round(PAGE_WIDTH * geometry.scale)).toBeLessThanOrEqual(width);
  expect(getLineTop(geometry, 0, 15)).toBeGreaterThan(0);
  expect(getLineTop(geometry, 15, 15) * geometry.scale).toBeLessThan(height);
});
