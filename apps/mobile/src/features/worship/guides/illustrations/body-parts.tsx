import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS, Stroke } from '../../../../ui/artwork';

export const SKIN = COLORS.ochre;
export const SKIN_OUTLINE = COLORS.wood;

/** "x y", as a path or a transform takes it. */
type Point = `${number} ${number}`;

export interface Cloth {
  fill: string;
  outline: string;
}

export const ROBE: Cloth = { fill: COLORS.turquoise, outline: COLORS.teal };

export interface ArmPose {
  elbow: Point;
  wrist: Point;
  /** In degrees clockwise from fingers up. */
  handAngle: number;
  handShape?: keyof typeof HAND_SHAPES;
}

const HAND_SHAPES = {
  open: {
    palmWidth: 6.4,
    fingers: 'M-2.5 -5V-11M-0.8 -5V-12M0.9 -5V-11.6M2.5 -5V-10M-2.4 -3L-5.2 -6.6',
  },
  flat: { palmWidth: 5, fingers: 'M0 -5L1 -13M1.4 -5L1.6 -12' },
  pointing: { palmWidth: 7, fingers: 'M-2 -5L-5.5 -15' },
};

interface ArmProps {
  shoulder: Point;
  pose: ArmPose;
  cloth?: Cloth;
  isForearmBare?: boolean;
}

export function Arm({ shoulder, pose, cloth = ROBE, isForearmBare = false }: ArmProps): ReactNode {
  const { elbow, wrist, handAngle, handShape = 'open' } = pose;
  const { palmWidth, fingers } = HAND_SHAPES[handShape];
  const sleeve = isForearmBare ? `M${shoulder}L${elbow}` : `M${shoulder}L${elbow}L${wrist}`;
  return (
    <G>
      <Stroke d={sleeve} color={cloth.outline} width={9.4} />
      <Stroke d={sleeve} color={cloth.fill} width={8} />
      {isForearmBare && <Stroke d={`M${elbow}L${wrist}`} color={SKIN_OUTLINE} width={6.8} />}
      <G transform={`translate(${wrist}) rotate(${handAngle})`}>
        <Stroke d="M0 -2V-4.5" color={SKIN_OUTLINE} width={palmWidth + 0.8} />
        <Stroke d={fingers} color={SKIN_OUTLINE} width={2.4} />
        <Stroke d="M0 -2V-4.5" color={SKIN} width={palmWidth} />
        <Stroke d={fingers} color={SKIN} width={1.45} />
      </G>
      {isForearmBare && <Stroke d={`M${elbow}L${wrist}`} color={SKIN} width={6} />}
    </G>
  );
}

/** A man's head from the front, centred on the origin. */
export function FrontHead({ hasCap }: { hasCap: boolean }): ReactNode {
  return (
    <G>
      <Stroke d="M0 8V15" color={SKIN_OUTLINE} width={8} />
      <Stroke d="M-9.8 0V2M9.8 0V2" color={SKIN} width={3.4} />
      <Ellipse rx={9.6} ry={12} fill={SKIN} />
      <Path d="M-9.8 0C-13 -17 13 -17 9.8 0Q8 -7.5 0 -7.5Q-8 -7.5 -9.8 0Z" fill={COLORS.darkWood} />
      {hasCap && <Cap />}
    </G>
  );
}

export function BackHead(): ReactNode {
  return (
    <G>
      <FrontHead hasCap={false} />
      <Path d="M-9.6 -5H9.6Q10 8 0 9Q-10 8 -9.6 -5Z" fill={COLORS.darkWood} />
      <Cap />
    </G>
  );
}

/** Faces right at an `angle` of 0, and the ground at 90. */
export function SideHead({ center, angle }: { center: Point; angle: number }): ReactNode {
  return (
    <G transform={`translate(${center}) rotate(${angle})`}>
      <Stroke d="M-2 6V16" color={SKIN_OUTLINE} width={8} />
      <Ellipse rx={10} ry={11.5} fill={SKIN} />
      <Path d="M-9.6 -6H1Q1 -1 -3 0Q-3 6 -7 8Q-11.5 3 -9.6 -6Z" fill={COLORS.darkWood} />
      <Cap />
    </G>
  );
}

function Cap(): ReactNode {
  return (
    <Path d="M-10.2 -5C-10.5 -17.5 10.5 -17.5 10.2 -5Q0 -7.5 -10.2 -5Z" fill={COLORS.deepTeal} />
  );
}
