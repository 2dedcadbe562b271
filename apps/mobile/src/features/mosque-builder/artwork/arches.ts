import type { Variant } from '../mosque-grid';
import { arch, box, diamond, ellipse, star, voussoirs } from './outlines';
import { repeatAtOffsets, type DrawPiece, type Shape } from './shape';
import { drawMasonry, getFaceHeight } from './walls';

const LINTEL_HEIGHT = 4;
const LATTICE_PITCH = 14;

function drawLamp(ceilingY: number): Shape[] {
  return [
    { ink: 'gold', outline: box, y: ceilingY - 16, width: 1.5, height: 16 },
    { ink: 'gold', outline: arch, y: ceilingY - 26, width: 10, height: 13 },
    { ink: 'gold', outline: diamond, y: ceilingY - 31, width: 10, height: 10 },
  ];
}

function drawDoor(top: number): Shape[] {
  const leafHeight = top - 38;
  return [
    { ink: 'light', outline: box, y: 0, width: 88, height: top + 1 },
    { ink: 'accent', outline: arch, y: 0, width: 74, height: top },
    { ink: 'opening', outline: arch, y: 0, width: 56, height: top - 9 },
    ...repeatAtOffsets([-12, 12], {
      ink: 'wood',
      outline: box,
      y: 0,
      width: 22,
      height: leafHeight,
    }),
    ...repeatAtOffsets([-6, 6], { ink: 'gold', outline: ellipse, y: top / 4, width: 5, height: 5 }),
    { ink: 'gold', outline: star, y: leafHeight + 4, width: 15, height: 15 },
  ];
}

function drawHorseshoe(top: number): Shape[] {
  const capitalY = top - 53;
  return [
    { ink: 'light', outline: ellipse, y: top - 70, width: 70, height: 70 },
    { ink: 'accent', outline: voussoirs, y: top - 72, width: 72, height: 72 },
    { ink: 'opening', outline: ellipse, y: top - 60, width: 48, height: 48 },
    { ink: 'opening', outline: box, y: 0, width: 38, height: top - 40 },
    ...repeatAtOffsets([-23, 23], {
      ink: 'accent',
      outline: box,
      y: 0,
      width: 6,
      height: capitalY,
    }),
    ...repeatAtOffsets([-24, 24], { ink: 'gold', outline: box, y: capitalY, width: 13, height: 4 }),
    ...drawLamp(top - 12),
  ];
}

function drawScalloped(top: number): Shape[] {
  const lobe = { ink: 'opening', outline: ellipse, width: 20, height: 20 } as const;
  return [
    { ink: 'accent', outline: box, y: top - 44, width: 84, height: 43 },
    { ink: 'light', outline: box, y: 0, width: 84, height: top - 44 },
    { ink: 'opening', outline: arch, y: top - 26, width: 24, height: 22 },
    ...repeatAtOffsets([-14, 14], { ...lobe, y: top - 34 }),
    ...repeatAtOffsets([-23, 23], { ...lobe, y: top - 48 }),
    { ink: 'opening', outline: box, y: top - 40, width: 30, height: 20 },
    { ink: 'opening', outline: box, y: 0, width: 58, height: top - 36 },
    ...repeatAtOffsets([-33, 33], {
      ink: 'gold',
      outline: diamond,
      y: top - 15,
      width: 9,
      height: 9,
    }),
    ...drawLamp(top - 6),
  ];
}

function drawWindow(top: number): Shape[] {
  const paneOffsets = [-18, 18];
  const latticeShape = { ink: 'gold', outline: diamond, width: 11, height: LATTICE_PITCH } as const;
  const lattice = Array.from({ length: Math.floor((top - 38) / LATTICE_PITCH) }, (_, index) =>
    repeatAtOffsets(paneOffsets, { ...latticeShape, y: 23 + index * LATTICE_PITCH }),
  );
  const pane = { outline: arch, y: 19 };
  return [
    ...repeatAtOffsets(paneOffsets, { ...pane, ink: 'accent', width: 32, height: top - 22 }),
    ...repeatAtOffsets(paneOffsets, { ...pane, ink: 'opening', width: 22, height: top - 28 }),
    ...lattice.flat(),
    { ink: 'accent', outline: box, y: 15, width: 76, height: 4 },
    { ink: 'shade', outline: box, y: 12, width: 72, height: 3 },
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
