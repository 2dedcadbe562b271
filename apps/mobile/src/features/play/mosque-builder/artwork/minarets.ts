import type { NeighborKind, Piece } from '../layout-pieces';
import type { Variant } from '../mosque-grid';
import { drawFinial, drawShell } from './domes';
import {
  createClosedArchPath,
  createRectanglePath,
  createTrapezoidOutline,
  createDiamondPath,
  DOME_PROFILES,
  createSlantedBandPath,
} from './outlines';
import { repeatAtOffsets, type DrawPiece, type Shape } from './shape';
import { isMasonryNeighbor } from './walls';

interface MinaretDesign {
  shaftWidth: number;
  /** Decorates every cell below the top one. */
  ornaments: Shape[];
  /** The whole top cell. */
  crown: Shape[];
}

const corbel = createTrapezoidOutline(0.7, 1);

function drawShaft(y: number, width: number, height: number): Shape[] {
  return [
    { fillRole: 'body', outline: createRectanglePath, y, width, height },
    {
      fillRole: 'shade',
      outline: createRectanglePath,
      x: width * 0.375,
      y,
      width: width * 0.25,
      height,
    },
  ];
}

/** 20 units tall. */
function drawBalcony(y: number, shaftWidth: number): Shape[] {
  const width = shaftWidth + 20;
  const studOffsets = [-0.33, -0.11, 0.11, 0.33].map((ratio) => ratio * width);
  return [
    { fillRole: 'body', outline: corbel, y, width, height: 10 },
    { fillRole: 'shade', outline: corbel, y, width, height: 10 },
    { fillRole: 'accent', outline: createRectanglePath, y: y + 10, width, height: 10 },
    ...repeatAtOffsets(studOffsets, {
      fillRole: 'shade',
      outline: createRectanglePath,
      y: y + 12,
      width: 5,
      height: 6,
    }),
  ];
}

/** The recessed wall that closes the gap between a shaft and the masonry on one side of it. */
function drawLinkWall(neighbor: NeighborKind, side: -1 | 1, shaftWidth: number): Shape[] {
  if (!isMasonryNeighbor(neighbor)) return [];
  const width = 50 - shaftWidth / 2;
  const height = neighbor === 'roof' ? 66 : 100;
  const wall = { outline: createRectanglePath, x: side * (50 - width / 2), y: 0, width, height };
  const coping: Shape[] =
    neighbor === 'roof' ? [{ ...wall, fillRole: 'accent', y: 61, height: 5 }] : [];
  return [{ ...wall, fillRole: 'body' }, { ...wall, fillRole: 'shade' }, ...coping];
}

function drawMinaret({ shaftWidth, ornaments, crown }: MinaretDesign, piece: Piece): Shape[] {
  if (piece.above === 'sky') return crown;
  const linkWalls = [
    ...drawLinkWall(piece.left, -1, shaftWidth),
    ...drawLinkWall(piece.right, 1, shaftWidth),
  ];
  const shapes = [...drawShaft(0, shaftWidth, 100), ...ornaments, ...linkWalls];
  if (piece.above !== 'minaret') shapes.push(...drawBalcony(80, 80));
  if (piece.below !== 'minaret') {
    shapes.push({
      fillRole: 'accent',
      outline: createRectanglePath,
      y: 0,
      width: shaftWidth + 12,
      height: 12,
    });
  } else if (linkWalls.length === 0 && piece.row % 2 === 0) {
    shapes.push(...drawBalcony(0, shaftWidth));
  }
  return shapes;
}

const PENCIL: MinaretDesign = {
  shaftWidth: 36,
  ornaments: [
    { fillRole: 'light', outline: createRectanglePath, x: -10, y: 0, width: 5, height: 100 },
    { fillRole: 'opening', outline: createClosedArchPath, y: 42, width: 9, height: 24 },
  ],
  crown: [
    ...drawBalcony(0, 36),
    ...drawShaft(20, 28, 20),
    { fillRole: 'opening', outline: createClosedArchPath, y: 20, width: 10, height: 15 },
    ...drawShell('accent', DOME_PROFILES.cone, { y: 40, width: 34, height: 42 }),
    { fillRole: 'gold', outline: createRectanglePath, y: 38, width: 36, height: 3 },
    ...drawFinial(79, 21),
  ],
};

const PAVILION: MinaretDesign = {
  shaftWidth: 42,
  ornaments: [
    { fillRole: 'light', outline: createClosedArchPath, y: 30, width: 22, height: 44 },
    { fillRole: 'opening', outline: createClosedArchPath, y: 36, width: 10, height: 28 },
    { fillRole: 'accent', outline: createRectanglePath, y: 82, width: 42, height: 4 },
  ],
  crown: [
    ...drawBalcony(0, 42),
    ...drawShaft(20, 42, 24),
    ...repeatAtOffsets([-13, 0, 13], {
      fillRole: 'opening',
      outline: createClosedArchPath,
      y: 20,
      width: 9,
      height: 20,
    }),
    { fillRole: 'body', outline: createTrapezoidOutline(1, 0.6), y: 43, width: 62, height: 7 },
    ...drawShell('accent', DOME_PROFILES.onion, { y: 50, width: 44, height: 31 }),
    ...drawFinial(79, 21),
  ],
};

const SQUARE: MinaretDesign = {
  shaftWidth: 64,
  ornaments: [
    ...repeatAtOffsets([-11, 11], {
      fillRole: 'opening',
      outline: createClosedArchPath,
      y: 28,
      width: 13,
      height: 24,
    }),
    ...repeatAtOffsets([-16, 0, 16], {
      fillRole: 'accent',
      outline: createDiamondPath,
      y: 58,
      width: 14,
      height: 18,
    }),
    ...repeatAtOffsets([-8, 8], {
      fillRole: 'accent',
      outline: createDiamondPath,
      y: 70,
      width: 14,
      height: 18,
    }),
  ],
  crown: [
    ...drawShaft(0, 64, 24),
    { fillRole: 'accent', outline: createRectanglePath, y: 6, width: 64, height: 12 },
    ...repeatAtOffsets([-26, 26], {
      fillRole: 'body',
      outline: createClosedArchPath,
      y: 23,
      width: 12,
      height: 13,
    }),
    ...drawShaft(24, 32, 38),
    { fillRole: 'opening', outline: createClosedArchPath, y: 26, width: 13, height: 23 },
    { fillRole: 'accent', outline: createRectanglePath, y: 54, width: 32, height: 5 },
    ...drawShell('accent', DOME_PROFILES.round, { y: 62, width: 26, height: 16 }),
    ...drawFinial(78, 22),
  ],
};

const SPIRAL: MinaretDesign = {
  shaftWidth: 40,
  ornaments: [0, 25, 50, 75].map((y) => ({
    fillRole: 'accent',
    outline: createSlantedBandPath,
    y,
    width: 40,
    height: 25,
  })),
  crown: [
    ...drawBalcony(0, 40),
    ...drawShaft(20, 30, 28),
    ...repeatAtOffsets([-7, 7], {
      fillRole: 'opening',
      outline: createClosedArchPath,
      y: 20,
      width: 8,
      height: 21,
    }),
    { fillRole: 'accent', outline: createRectanglePath, y: 46, width: 38, height: 5 },
    ...drawShell('body', DOME_PROFILES.ribbed, { y: 51, width: 38, height: 30 }),
    ...drawFinial(79, 21),
  ],
};

export const MINARETS: Record<Variant<'minaret'>, DrawPiece> = {
  pencil: (piece) => drawMinaret(PENCIL, piece),
  pavilion: (piece) => drawMinaret(PAVILION, piece),
  square: (piece) => drawMinaret(SQUARE, piece),
  spiral: (piece) => drawMinaret(SPIRAL, piece),
};
