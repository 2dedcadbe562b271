import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import {
  ILLUSTRATION_COLORS as COLORS,
  PlacedGroup,
  Shade,
  Stroke,
  type Placement,
} from '../../../../ui/artwork';
import { Arm, FrontHead, ROBE, SKIN, type ArmPose, type Cloth } from './body-parts';

// The figures face the viewer and stand on their origin. A pose is written for the figure's left
// arm, on the positive side of x, and is mirrored for its right arm.

export const ARM_POSES = {
  atSide: { elbow: '20 -79', wrist: '21 -62', handAngle: 180 },
  toEar: { elbow: '28 -89', wrist: '18 -112', handAngle: 0 },
  toShoulder: { elbow: '20 -80', wrist: '26 -98', handAngle: 8 },
  onChest: { elbow: '20 -81', wrist: '5 -92', handAngle: -72 },
  belowChest: { elbow: '21 -80', wrist: '4 -82', handAngle: -88 },
  belowNavel: { elbow: '20 -79', wrist: '4 -66', handAngle: -95 },
  supplicating: { elbow: '20 -78', wrist: '7 -86', handAngle: 4 },
} satisfies Record<string, ArmPose>;

const HEAD_Y = -122;
const SHOULDER = '14 -100';
const DRESS: Cloth = { fill: COLORS.clay, outline: COLORS.terracotta };
const FEET_PATH = 'M-7 -8V-3H-10M7 -8V-3H10';

interface ArmsProps {
  rightArm: ArmPose;
  leftArm?: ArmPose;
  cloth?: Cloth;
  isForearmBare?: boolean;
}

/** The right arm is drawn last, so that it lies over the left. */
export function Arms({ rightArm, leftArm = rightArm, ...armProps }: ArmsProps): ReactNode {
  return (
    <G>
      <Arm shoulder={SHOULDER} pose={leftArm} {...armProps} />
      <G transform="scale(-1 1)">
        <Arm shoulder={SHOULDER} pose={rightArm} {...armProps} />
      </G>
    </G>
  );
}

interface ManProps extends Placement {
  head?: ReactNode;
  /** The arms, and whatever else is drawn in the figure's coordinates. */
  children?: ReactNode;
}

export function Man({ head = <FrontHead hasCap />, children, ...placement }: ManProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke d={FEET_PATH} color={SKIN} width={6} />
      <Path d="M-16 -100Q-15 -107 0 -107Q15 -107 16 -100L18 -9Q0 -6 -18 -9Z" fill={ROBE.fill} />
      <Shade d="M11 -92L16 -100L18 -9L10 -8Z" />
      <G transform={`translate(0 ${HEAD_Y})`}>{head}</G>
      {children}
    </PlacedGroup>
  );
}

export function Woman({ pose, ...placement }: Placement & { pose: ArmPose }): ReactNode {
  return (
    <PlacedGroup {...placement} scale={0.95}>
      <Stroke d={FEET_PATH} color={COLORS.darkWood} width={6} />
      <Path d="M-15 -100Q-14 -107 0 -107Q14 -107 15 -100L23 -5Q0 -1 -23 -5Z" fill={DRESS.fill} />
      <Shade d="M11 -92L15 -100L23 -5L13 -3.5Z" />
      <Path
        d="M0 -137C10 -137 14 -128 13 -116L18 -103Q13 -88 0 -85Q-13 -88 -18 -103L-13 -116C-14 -128 -10 -137 0 -137Z"
        fill={COLORS.deepTeal}
      />
      <Ellipse cy={HEAD_Y + 1} rx={7.8} ry={10} fill={SKIN} />
      <Arms rightArm={pose} cloth={DRESS} />
    </PlacedGroup>
  );
}
