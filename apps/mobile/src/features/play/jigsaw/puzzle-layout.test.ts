import { TOUCH_TARGET_SIZE } from '../../../ui';
import { computeLayout, findCellIndex, getSlotCount } from './puzzle-layout';

// Each area is the window without its insets, header, margins and bottom row.
describe.each([
  [568, { width: 288, height: 380 }],
  [720, { width: 328, height: 480 }],
  [844, { width: 358, height: 600 }],
])('a 5×5 puzzle in a window of height %i', (windowHeight, area) => {
  const { boardSize, trayFrame, cellSize, slotHeight } = computeLayout(
    area,
    5,
    getSlotCount(windowHeight),
  );

  it('fits the board and the tray', () => {
    expect(boardSize).toBeLessThanOrEqual(area.width);
    expect(trayFrame.top + trayFrame.height).toBeLessThanOrEqual(area.height);
  });

  it('keeps cells and slots at touch-target size', () => {
    expect(Math.min(cellSize, slotHeight)).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
  });
});

it.each([
  [0, 0, 0],
  [299, 150, 5],
  [-1, 150, undefined],
  [300, 150, undefined],
  [150, 300, undefined],
])('maps the point (%i, %i) to cell %s', (x, y, expectedIndex) => {
  const layout = computeLayout({ width: 300, height: 600 }, 3, 3);

  expect(findCellIndex(layout, x, y)).toBe(expectedIndex);
});
