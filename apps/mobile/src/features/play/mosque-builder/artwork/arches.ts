import type { Variant } from '../mosque-grid';
import {
  createClosedArchPath,
  createRectanglePath,
  createDiamondPath,
  createEllipsePath,
  createFittedStarPath,
  createArchStonesPath,
} from './outlines';
import { repeatAtOffsets, type DrawPiece, type Shape } from './shape';
import { drawMasonry, getFaceHeight } from './walls';

const LINTEL_HEIGHT = 4;
const LATTICE_PITCH = 14;

function drawLamp(ceilingY: number): Shape[] {
  return [
    { fillRole: 'gold', outline: createRectanglePath, y: ceilingY - 16, width: 1.5, height: 16 },
    { fillRole: 'gold', outline: createClosedArchPath, y: ceilingY - 26, width: 10, height: 13 },
    { fillRole: 'gold', outline: createDiamondPath, y: ceilingY - 31, width: 10, height: 10 },
  ];
}

function drawDoor(top: number): Shape[] {
  const leafHeight = top - 38;
  return [
    { fillRole: 'light', outline: createRectanglePath, y: 0, width: 88, height: top + 1 },
    { fillRole: 'accent', outline: createClosedArchPath, y: 0, width: 74, height: top },
    { fillRole: 'opening', outline: createClosedArchPath, y: 0, width: 56, height: top - 9 },
    ...repeatAtOffsets([-12, 12], {
      fillRole: 'wood',
      outline: createRectanglePath,
      y: 0,
      width: 22,
      height: leafHeight,
    }),
    ...repeatAtOffsets([-6, 6], {
      fillRole: 'gold',
      outline: createEllipsePath,
      y: top / 4,
      width: 5,
      height: 5,
    }),
    { fillRole: 'gold', outline: createFittedStarPath, y: leafHeight + 4, width: 15, height: 15 },
  ];
}

function drawHorseshoe(top: number): Shape[] {
  const capitalY = top - 53;
  return [
    { fillRole: 'light', outline: createEllipsePath, y: top - 70, width: 70, height: 70 },
    { fillRole: 'accent', outline: createArchStonesPath, y: top - 72, width: 72, height: 72 },
    { fillRole: 'opening', outline: createEllipsePath, y: top - 60, width: 48, height: 48 },
    { fillRole: 'opening', outline: createRectanglePath, y: 0, width: 38, height: top - 40 },
    ...repeatAtOffsets([-23, 23], {
      fillRole: 'accent',
      outline: createRectanglePath,
      y: 0,
      width: 6,
      height: capitalY,
    }),
    ...repeatAtOffsets([-24, 24], {
      fillRole: 'gold',
      outline: createRectanglePath,
      y: capitalY,
      width: 13,
      height: 4,
    }),
    ...drawLamp(top - 12),
  ];
}

function drawScalloped(top: number): Shape[] {
  const lobe = { fillRole: 'opening', outline: createEllipsePath, width: 20, height: 20 } as const;
  return [
    { fillRole: 'accent', outline: createRectanglePath, y: top - 44, width: 84, height: 43 },
    { fillRole: 'light', outline: createRectanglePath, y: 0, width: 84, height: top - 44 },
    { fillRole: 'opening', outline: createClosedArchPath, y: top - 26, width: 24, height: 22 },
    ...repeatAtOffsets([-14, 14], { ...lobe, y: top - 34 }),
    ...repeatAtOffsets([-23, 23], { ...lobe, y: top - 48 }),
    { fillRole: 'opening', outline: createRectanglePath, y: top - 40, width: 30, height: 20 },
    { fillRole: 'opening', outline: createRectanglePath, y: 0, width: 58, height: top - 36 },
    ...repeatAtOffsets([-33, 33], {
      fillRole: 'gold',
      outline: createDiamondPath,
      y: top - 15,
      width: 9,
      height: 9,
    }),
    ...drawLamp(top - 6),
  ];
}

function drawWindow(top: number): Shape[] {
  const paneOffsets = [-18, 18];
  const latticeShape = {
    fillRole: 'gold',
    outline: createDiamondPath,
    width: 11,
    height: LATTICE_PITCH,
  } as const;
  const lattice = Array.from({ length: Math.floor((top - 38) / LATTICE_PITCH) }, (_, index) =>
    repeatAtOffsets(paneOffsets, { ...latticeShape, y: 23 + index * LATTICE_PITCH }),
  );
  const pane = { outline: createClosedArchPath, y: 19 };
  return [
    ...repeatAtOffsets(paneOffsets, { ...pane, fillRole: 'accent', width: 32, height: top - 22 }),
    ...repeatAtOffsets(paneOffsets, { ...pane, fillRole: 'opening', width: 22, height: top - 28 }),
    ...lattice.flat(),
    { fillRole: 'accent', outline: createRectanglePath, y: 15, width: 76, height: 4 },
    { fillRole: 'shade', outline: createRectanglePath, y: 12, width: 72, height: 3 },
  ];
}

/** `drawOpening` receives the height that the top of its frame may reach. */
function addMasonry(drawOpening: (top: number) => Shape[]): DrawPiece {
  return (piece) => [...drawMasonry(piece), ...drawOpening(getFaceHeight(piece) - LINTEL_HEIGHT)];
}

export const ARCHES: Record<Variant<'arch'>, DrawPiece> = {
  door: addMasonry(drawDoor),
  horseshoe: addMasonry(drawHorseshoe),
  scalloped: addMasonry(drawScalloped),
  window: addMasonry(drawWindow),
};
