import type { NeighborKind, Piece } from '../layout-pieces';
import type { Variant } from '../mosque-grid';
import {
  createClosedArchPath,
  createRectanglePath,
  createDiamondPath,
  createEllipsePath,
  createOpenArchPath,
  createFittedStarPath,
} from './outlines';
import { CELL_UNITS, repeatAtOffsets, type DrawPiece, type Shape } from './shape';

const PARAPET_HEIGHT = 25;
const COURSE_HEIGHT = 12.5;

export function isMasonryNeighbor(neighbor: NeighborKind): boolean {
  return neighbor === 'masonry' || neighbor === 'roof';
}

/** The height below the parapet, which only the top of a stack of masonry has. */
export function getFaceHeight({ rowSpan, above }: Piece): number {
  return rowSpan * CELL_UNITS - (isMasonryNeighbor(above) ? 0 : PARAPET_HEIGHT);
}

/** Battlements under the sky, or a solid platform under another part. */
function drawParapet(y: number, above: NeighborKind): Shape[] {
  const merlon: Shape = {
    fillRole: 'body',
    outline: createClosedArchPath,
    y: y + 11,
    width: 14,
    height: 14,
  };
  return [
    {
      fillRole: 'body',
      outline: createRectanglePath,
      y,
      width: 100,
      height: above === 'sky' ? 13 : PARAPET_HEIGHT,
    },
    { fillRole: 'accent', outline: createRectanglePath, y: y + 3, width: 100, height: 6 },
    { fillRole: 'shade', outline: createRectanglePath, y, width: 100, height: 3 },
    ...(above === 'sky' ? repeatAtOffsets([-40, -20, 0, 20, 40], merlon) : []),
  ];
}

/** The bare wall behind every wall and arch variant, with trim on its exposed edges only. */
export function drawMasonry(piece: Piece): Shape[] {
  const height = getFaceHeight(piece);
  const shapes: Shape[] = [
    { fillRole: 'body', outline: createRectanglePath, y: 0, width: 100, height },
  ];
  if (!isMasonryNeighbor(piece.above)) shapes.push(...drawParapet(height, piece.above));
  if (!isMasonryNeighbor(piece.below)) {
    shapes.push({ fillRole: 'shade', outline: createRectanglePath, y: 0, width: 100, height: 7 });
  }
  if (!isMasonryNeighbor(piece.left)) {
    shapes.push({
      fillRole: 'light',
      outline: createRectanglePath,
      x: -47,
      y: 0,
      width: 6,
      height,
    });
  }
  if (!isMasonryNeighbor(piece.right)) {
    shapes.push({ fillRole: 'shade', outline: createRectanglePath, x: 47, y: 0, width: 6, height });
  }
  return shapes;
}

export function drawSupport(): Shape[] {
  return [
    { fillRole: 'body', outline: createOpenArchPath, y: 0, width: 100, height: 100 },
    { fillRole: 'shade', outline: createRectanglePath, y: 95, width: 100, height: 5 },
    ...repeatAtOffsets([-45, 45], {
      fillRole: 'gold',
      outline: createRectanglePath,
      y: 46,
      width: 10,
      height: 5,
    }),
    { fillRole: 'shade', outline: createRectanglePath, x: -43, y: 0, width: 4, height: 46 },
  ];
}

/** Whole numbers, which are much faster than fractions to format into a path. */
function listCourseHeights(piece: Piece, courseHeight: number): number[] {
  const courseCount = getFaceHeight(piece) / courseHeight;
  return Array.from({ length: courseCount }, (_, index) => Math.floor(index * courseHeight));
}

function drawBricks(piece: Piece): Shape[] {
  return listCourseHeights(piece, COURSE_HEIGHT).flatMap((y, index) => {
    const jointOffsets = index % 2 === 0 ? [-38, 12] : [-13, 37];
    return [
      { fillRole: 'shade', outline: createRectanglePath, y, width: 100, height: 2 },
      ...repeatAtOffsets(jointOffsets, {
        fillRole: 'shade',
        outline: createRectanglePath,
        y,
        width: 2,
        height: 13,
      }),
    ];
  });
}

function drawStripes(piece: Piece): Shape[] {
  const stripe = {
    fillRole: 'accent',
    outline: createRectanglePath,
    width: 100,
    height: 10,
  } as const;
  return listCourseHeights(piece, 2 * COURSE_HEIGHT).map((y) => ({ ...stripe, y: y + 7 }));
}

function drawTiles(piece: Piece): Shape[] {
  const centerY = getFaceHeight(piece) / 2 + 2;
  const corner = { fillRole: 'accent', outline: createDiamondPath, width: 16, height: 16 } as const;
  return [
    { fillRole: 'accent', outline: createFittedStarPath, y: centerY - 29, width: 58, height: 58 },
    { fillRole: 'opening', outline: createFittedStarPath, y: centerY - 17, width: 34, height: 34 },
    { fillRole: 'gold', outline: createEllipsePath, y: centerY - 7, width: 14, height: 14 },
    ...repeatAtOffsets([-36, 36], { ...corner, y: centerY + 14 }),
    ...repeatAtOffsets([-36, 36], { ...corner, y: centerY - 30 }),
  ];
}

export const WALLS: Record<Variant<'wall'>, DrawPiece> = {
  plaster: drawMasonry,
  brick: (piece) => [...drawMasonry(piece), ...drawBricks(piece)],
  striped: (piece) => [...drawMasonry(piece), ...drawStripes(piece)],
  tiled: (piece) => [...drawMasonry(piece), ...drawTiles(piece)],
};
