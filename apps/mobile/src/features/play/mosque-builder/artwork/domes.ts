import type { Variant } from '../mosque-grid';
import {
  createClosedArchPath,
  createRectanglePath,
  createDomeOutline,
  createTrapezoidOutline,
  createCrescentPath,
  createDiamondPath,
  createEllipsePath,
  DOME_PROFILES,
  type DomeProfile,
} from './outlines';
import { CELL_UNITS, repeatAtOffsets, type DrawPiece, type FillRole, type Shape } from './shape';

/** The greatest ratio of horizontal to vertical scale, for a wide dome with little headroom. */
const MAX_STRETCH = 1.25;

type Bounds = Pick<Shape, 'y' | 'width' | 'height'>;

/** A crescent on a rod, `height` tall, whose base overlaps the tip at `tipY`. */
export function drawFinial(tipY: number, height: number): Shape[] {
  const [bead, moon] = [height * 0.22, height * 0.6];
  return [
    {
      fillRole: 'gold',
      outline: createRectanglePath,
      y: tipY - 3,
      width: height * 0.1,
      height: height * 0.45 + 3,
    },
    { fillRole: 'gold', outline: createEllipsePath, y: tipY, width: bead, height: bead },
    {
      fillRole: 'gold',
      outline: createCrescentPath,
      y: tipY + height - moon,
      width: moon,
      height: moon,
    },
  ];
}

/** A dome lit from the left. */
export function drawShell(fillRole: FillRole, profile: DomeProfile, bounds: Bounds): Shape[] {
  return [
    { ...bounds, fillRole, outline: createDomeOutline(profile) },
    { ...bounds, fillRole: 'light', outline: createDomeOutline(profile, -0.78, -0.52) },
    { ...bounds, fillRole: 'shade', outline: createDomeOutline(profile, 0.55, 1) },
  ];
}

function drawRibbedShell(profile: DomeProfile, ribWidth: number, bounds: Bounds): Shape[] {
  const ribs = [-0.82, -0.5, -0.17, 0.17, 0.5, 0.82].map((meridian): Shape => ({
    ...bounds,
    fillRole: meridian > 0.55 ? 'light' : 'shade',
    outline: createDomeOutline(profile, meridian - ribWidth / 2, meridian + ribWidth / 2),
  }));
  return [...drawShell('body', profile, bounds), ...ribs];
}

function drawDrum(
  width: number,
  height: number,
  ornament: Pick<Shape, 'fillRole' | 'outline'>,
): Shape[] {
  const ornamentOffsets = [-2, -1, 0, 1, 2].map((step) => step * width * 0.18);
  return [
    { fillRole: 'body', outline: createRectanglePath, y: 0, width, height },
    { fillRole: 'body', outline: createRectanglePath, y: 0, width: width + 10, height: 2 },
    { fillRole: 'shade', outline: createRectanglePath, y: 2, width, height: height - 5 },
    {
      fillRole: 'accent',
      outline: createRectanglePath,
      y: height - 3,
      width: width + 5,
      height: 3.5,
    },
    ...repeatAtOffsets(ornamentOffsets, { ...ornament, y: 3.5, width: 6, height: height - 8 }),
  ];
}

function drawRoofTier(y: number, width: number): Shape[] {
  const eaves = { outline: createTrapezoidOutline(1, 0.56), y, width, height: 17 };
  const ventOffsets = [-0.15, 0, 0.15].map((ratio) => ratio * width);
  return [
    { ...eaves, fillRole: 'body' },
    { ...eaves, fillRole: 'light', width: width * 0.45 },
    { fillRole: 'gold', outline: createRectanglePath, y, width, height: 2 },
    { fillRole: 'accent', outline: createRectanglePath, y: y + 17, width: width * 0.5, height: 8 },
    ...repeatAtOffsets(ventOffsets, {
      fillRole: 'opening',
      outline: createClosedArchPath,
      y: y + 17,
      width: 5,
      height: 6,
    }),
  ];
}

/** The posts and beam that carry a part built over a dome. */
function drawCanopy(width: number, height: number): Shape[] {
  const postX = width / 2 - 3;
  return [
    ...repeatAtOffsets([-postX, postX], {
      fillRole: 'accent',
      outline: createRectanglePath,
      y: 0,
      width: 6,
      height,
    }),
    { fillRole: 'accent', outline: createRectanglePath, y: height - 4, width, height: 4 },
  ];
}

/** Scales the `shapes` of a one-cell dome to the piece's region and adds the finial at `tipY`. */
function scaleToRegion(tipY: number, shapes: Shape[]): DrawPiece {
  return ({ columnSpan, rowSpan, above }) => {
    const scaleX = Math.min(columnSpan, rowSpan * MAX_STRETCH);
    const scaledShapes = shapes.map(({ fillRole, outline, x = 0, y, width, height }) => ({
      fillRole,
      outline,
      x: x * scaleX,
      y: y * rowSpan,
      width: width * scaleX,
      height: height * rowSpan,
    }));
    const canopy = above === 'sky' ? [] : drawCanopy(columnSpan * CELL_UNITS, rowSpan * CELL_UNITS);
    return [...scaledShapes, ...canopy, ...drawFinial(tipY * rowSpan, 8 + 15 * rowSpan)];
  };
}

export const DOMES: Record<Variant<'dome'>, DrawPiece> = {
  onion: scaleToRegion(76, [
    ...drawDrum(60, 15, { fillRole: 'opening', outline: createClosedArchPath }),
    ...drawShell('body', DOME_PROFILES.onion, { y: 15, width: 82, height: 62 }),
  ]),
  round: scaleToRegion(60, [
    ...drawDrum(86, 18, { fillRole: 'opening', outline: createClosedArchPath }),
    ...drawRibbedShell(DOME_PROFILES.round, 0.03, { y: 18, width: 84, height: 42 }),
  ]),
  ribbed: scaleToRegion(76, [
    ...drawDrum(64, 21, { fillRole: 'gold', outline: createDiamondPath }),
    ...drawRibbedShell(DOME_PROFILES.ribbed, 0.12, { y: 21, width: 74, height: 56 }),
  ]),
  tiered: scaleToRegion(75, [
    ...drawRoofTier(0, 100),
    ...drawRoofTier(25, 76),
    ...drawShell('body', DOME_PROFILES.roof, { y: 51, width: 56, height: 26 }),
    { fillRole: 'gold', outline: createRectanglePath, y: 50, width: 56, height: 2 },
  ]),
};
