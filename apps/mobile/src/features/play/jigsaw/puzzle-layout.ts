import { getCell, type GridSize } from './grid';

const TRAY_COLUMN_COUNT = 3;
const TRAY_GAP = 12;
const MIN_SLOT_HEIGHT = 88;
const MIN_BOARD_SIZE = 120;
const TWO_ROW_WINDOW_HEIGHT = 720;

/** In density-independent pixels from the board's top-left corner. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PuzzleLayout {
  gridSize: GridSize;
  boardSize: number;
  cellSize: number;
  slotHeight: number;
  trayFrame: Rectangle;
}

/** Every piece in the tray mounts the whole picture, so the slot count also bounds the drawing cost. */
export function getSlotCount(windowHeight: number): number {
  return TRAY_COLUMN_COUNT * (windowHeight >= TWO_ROW_WINDOW_HEIGHT ? 2 : 1);
}

/** Fits a square board above the tray in `area`. */
export function computeLayout(
  area: { width: number; height: number },
  gridSize: GridSize,
  slotCount: number,
): PuzzleLayout {
  const rowCount = slotCount / TRAY_COLUMN_COUNT;
  const availableHeight = area.height - TRAY_GAP;
  const boardSize = Math.max(
    MIN_BOARD_SIZE,
    Math.min(area.width, availableHeight - rowCount * MIN_SLOT_HEIGHT),
  );
  const slotHeight = Math.min(
    boardSize / TRAY_COLUMN_COUNT,
    (availableHeight - boardSize) / rowCount,
  );
  return {
    gridSize,
    boardSize,
    cellSize: boardSize / gridSize,
    slotHeight,
    trayFrame: {
      left: 0,
      top: boardSize + TRAY_GAP,
      width: boardSize,
      height: rowCount * slotHeight,
    },
  };
}

export function getCellFrame({ gridSize, cellSize }: PuzzleLayout, cellIndex: number): Rectangle {
  const { row, column } = getCell(cellIndex, gridSize);
  return { left: column * cellSize, top: row * cellSize, width: cellSize, height: cellSize };
}

export function getSlotFrame(
  { trayFrame, slotHeight }: PuzzleLayout,
  slotIndex: number,
): Rectangle {
  const width = trayFrame.width / TRAY_COLUMN_COUNT;
  return {
    left: (slotIndex % TRAY_COLUMN_COUNT) * width,
    top: trayFrame.top + Math.floor(slotIndex / TRAY_COLUMN_COUNT) * slotHeight,
    width,
    height: slotHeight,
  };
}

/** A square of side `size` with the same centre as `frame`. */
export function centerSquare(frame: Rectangle, size: number): Rectangle {
  return {
    left: frame.left + (frame.width - size) / 2,
    top: frame.top + (frame.height - size) / 2,
    width: size,
    height: size,
  };
}

/** Returns undefined when the point is outside the board. */
export function findCellIndex(layout: PuzzleLayout, x: number, y: number): number | undefined {
  'worklet';
  const { boardSize, cellSize, gridSize } = layout;
  if (x < 0 || y < 0 || x >= boardSize || y >= boardSize) return undefined;
  return Math.floor(y / cellSize) * gridSize + Math.floor(x / cellSize);
}
