import { getCellIndex } from '../mosque-grid';

const SAMPLES_PER_CELL = 4;

export interface Point {
  x: number;
  y: number;
}

/** The indexes of the grid's cells on the line from `start` to `end`, in order and each once. */
export function listCrossedCells(start: Point, end: Point, cellSize: number): number[] {
  'worklet';
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const stepCount = Math.max(1, Math.ceil((length / cellSize) * SAMPLES_PER_CELL));
  const cellIndexes: number[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    const cellIndex = getCellIndex(Math.floor(x / cellSize), Math.floor(y / cellSize));
    if (cellIndex !== undefined && !cellIndexes.includes(cellIndex)) cellIndexes.push(cellIndex);
  }
  return cellIndexes;
}
