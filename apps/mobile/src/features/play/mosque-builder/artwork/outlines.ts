import { createArchPath } from '../../../../ui/artwork/architecture-paths';
import { createStarPath } from '../../../../ui/star-path';
import type { Outline } from './shape';

/** `[x, y]` in a footprint: x from -1 (left) to 1 (right), y from 0 (base) to 1 (top). */
type Point = readonly [number, number];

/** The right half of a dome from base to tip: a start point, then three points per cubic curve. */
export type DomeProfile = readonly Point[];

// prettier-ignore
export const DOME_PROFILES = {
  round: [[1, 0], [1, 0.55], [0.55, 1], [0, 1]],
  onion: [[0.74, 0], [1.14, 0.18], [1.08, 0.52], [0.62, 0.7], [0.34, 0.81], [0.1, 0.86], [0, 1]],
  ribbed: [[0.88, 0], [1.04, 0.1], [1.04, 0.38], [0.9, 0.56], [0.72, 0.8], [0.3, 0.88], [0, 1]],
  roof: [[1, 0], [0.6, 0.18], [0.3, 0.55], [0, 1]],
  cone: [[1, 0], [0.7, 0.3], [0.3, 0.7], [0, 1]],
} satisfies Record<string, DomeProfile>;

/** The slice of a dome between two meridians, each from -1 (left edge) to 1 (right edge). */
export function createDomeOutline(
  profile: DomeProfile,
  leftMeridian = -1,
  rightMeridian = 1,
): Outline {
  return ({ x, y, width, height }) => {
    const listPoints = (meridian: number): string[] =>
      profile.map(
        ([pointX, pointY]) =>
          `${(x + (pointX * meridian * width) / 2).toFixed(1)} ${(y - pointY * height).toFixed(1)}`,
      );
    const [start, ...ascent] = listPoints(leftMeridian);
    const descent = listPoints(rightMeridian).reverse().slice(1);
    return `M${start}C${[...ascent, ...descent].join(' ')}Z`;
  };
}

/** Each ratio is that edge's share of the footprint's width. */
export function createTrapezoidOutline(baseRatio: number, topRatio: number): Outline {
  return ({ x, y, width, height }) => {
    const [base, top] = [(width * baseRatio) / 2, (width * topRatio) / 2];
    return `M${x - base} ${y}L${x - top} ${y - height}H${x + top}L${x + base} ${y}Z`;
  };
}

export const createClosedArchPath: Outline = createArchPath;

export const createRectanglePath: Outline = ({ x, y, width, height }) =>
  `M${x - width / 2} ${y}v${-height}h${width}v${height}Z`;

export const createDiamondPath: Outline = ({ x, y, width, height }) =>
  `M${x} ${y}l${-width / 2} ${-height / 2}L${x} ${y - height}l${width / 2} ${height / 2}Z`;

export const createEllipsePath: Outline = ({ x, y, width, height }) => {
  const arc = `a${width / 2} ${height / 2} 0 0 1 0`;
  return `M${x} ${y}${arc} ${-height}${arc} ${height}Z`;
};

export const createFittedStarPath: Outline = ({ x, y, height }) =>
  createStarPath(x, y - height / 2, height / 2);

/** Its horns point to the upper right. */
export const createCrescentPath: Outline = ({ x, y, height }) => {
  const [outerRadius, innerRadius, gap] = [height * 0.5, height * 0.36, height * 0.4];
  return (
    `M${x + height * 0.49} ${y - height * 0.59}a${outerRadius} ${outerRadius} 0 1 1 ${-gap} ${-gap}` +
    `a${innerRadius} ${innerRadius} 0 1 0 ${gap} ${gap}Z`
  );
};

/** A band that rises to the right. */
export const createSlantedBandPath: Outline = ({ x, y, width, height }) => {
  const thickness = height * 0.4;
  return `M${x - width / 2} ${y}v${-thickness}L${x + width / 2} ${y - height}v${thickness}Z`;
};

const VOUSSOIR_ANGLES = [-108, -72, -36, 0, 36, 72, 108];
const VOUSSOIR_HALF_ANGLE = 10;

/** The alternate stones of a horseshoe arch, as wedges from the centre of its circle. */
export const createArchStonesPath: Outline = ({ x, y, height }) => {
  const radius = height / 2;
  const formatRimPoint = (degrees: number): string => {
    const angle = (degrees * Math.PI) / 180;
    const [rimX, rimY] = [x + radius * Math.sin(angle), y - radius * (1 + Math.cos(angle))];
    return `${rimX.toFixed(1)} ${rimY.toFixed(1)}`;
  };
  return VOUSSOIR_ANGLES.map(
    (angle) =>
      `M${x} ${y - radius}L${formatRimPoint(angle - VOUSSOIR_HALF_ANGLE)}` +
      `L${formatRimPoint(angle + VOUSSOIR_HALF_ANGLE)}Z`,
  ).join('');
};

/** Two pillars and the arch between them. */
export const createOpenArchPath: Outline = ({ x, y, width, height }) => {
  const [left, right] = [x - width * 0.41, x + width * 0.41];
  const [springY, controlY] = [y - height * 0.5, y - height * 0.76];
  return (
    `M${x - width / 2} ${y}v${-height}h${width}v${height}H${right}V${springY}` +
    `Q${right} ${controlY} ${x} ${y - height * 0.88}Q${left} ${controlY} ${left} ${springY}V${y}Z`
  );
};
