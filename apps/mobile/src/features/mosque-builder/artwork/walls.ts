import type { Neighbor, Piece } from '../layout-pieces';
import type { Variant } from '../mosque-grid';
import { arch, box, diamond, ellipse, openArch, star } from './outlines';
import { CELL_UNITS, repeatAtOffsets, type DrawPiece, type Shape } from './shape';

const PARAPET_HEIGHT = 25;
const COURSE_HEIGHT = 12.5;

export function isMasonryNeighbor(neighbor: Neighbor): boolean {
  return neighbor === 'masonry' || neighbor === 'roof';
}

/** The height below the parapet, which only the top of a stack of masonry has. */
export function getFaceHeight({ rowSpan, above }: Piece): number {
  return rowSpan * CELL_UNITS - (isMasonryNeighbor(above) ? 0 : PARAPET_HEIGHT);
}

/** Battlements under the sky, or a solid platform under another part. */
function drawParapet(y: number, above: Neighbor): Shape[] {
  const merlon: Shape = { ink: 'body', outline: arch, y: y + 11, width: 14, height: 14 };
  return [
    { ink: 'body', outline: box, y, width: 100, height: above === 'sky' ? 13 : PARAPET_HEIGHT },
    { ink: 'accent', outline: box, y: y + 3, width: 100, height: 6 },
    { ink: 'shade', outline: box, y, width: 100, height: 3 },
    ...(above === 'sky' ? repeatAtOffsets([-40, -20, 0, 20, 40], merlon) : []),
  ];
}

/** The bare wall behind every wall and arch variant, with trim on its exposed edges only. */
export function drawMasonry(piece: Piece): Shape[] {
  const height = getFaceHeight(piece);
  const shapes: Shape[] = [{ ink: 'body', outline: box, y: 0, width: 100, height }];
  if (!isMasonryNeighbor(piece.above)) shapes.push(...drawParapet(height, piece.above));
  if (!isMasonryNeighbor(piece.below)) {
    shapes.push({ ink: 'shade', outline: box, y: 0, width: 100, height: 7 });
  }
  if (!isMasonryNeighbor(piece.left)) {
    shapes.push({ ink: 'light', outline: box, x: -47, y: 0, width: 6, height });
  }
  if (!isMasonryNeighbor(piece.right)) {
    shapes.push({ ink: 'shade', outline: box, x: 47, y: 0, width: 6, height });
  }
  return shapes;
}

export function drawSupport(): Shape[] {
  return [
    { ink: 'body', outline: openArch, y: 0, width: 100, height: 100 },
    { ink: 'shade', outline: box, y: 95, width: 100, height: 5 },
    ...repeatAtOffsets([-45, 45], { ink: 'gold', outline: box, y: 46, width: 10, height: 5 }),
    { ink: 'shade', outline: box, x: -43, y: 0, width: 4, height: 46 },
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
      { ink: 'shade', outline: box, y, width: 100, height: 2 },
      ...repeatAtOffsets(jointOffsets, { ink: 'shade', outline: box, y, width: 2, height: 13 }),
    ];
  });
}

function drawStripes(piece: Piece): Shape[] {
  const stripe = { ink: 'accent', outline: box, width: 100, height: 10 } as const;
  return listCourseHeights(piece, 2 * COURSE_HEIGHT).map((y) => ({ ...stripe, y: y + 7 }));
}

function drawTiles(piece: Piece): Shape[] {
  const centerY = getFaceHeight(piece) / 2 + 2;
  const corner = { ink: 'accent', outline: diamond, width: 16, height: 16 } as const;
  return [
    { ink: 'accent', outline: star, y: centerY - 29, width: 58, height: 58 },
    { ink: 'opening', outline: star, y: centerY - 17, width: 34, height: 34 },
    { ink: 'gold', outline: ellipse, y: centerY - 7, width: 14, height: 14 },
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
