import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../../ui';
import {
  Highlight,
  ILLUSTRATION_COLORS as COLORS,
  Palm,
  PlacedGroup,
  Shade,
  Stroke,
  type Placement,
} from '../../../../ui/artwork';
import { FrontHead, ROBE, SKIN, SKIN_OUTLINE, type ArmPose } from './body-parts';
import { Drops } from './scenery';
import { ARM_POSES, Arms, Man } from './standing-figures';

interface Gesture {
  rightArm: ArmPose;
  leftArm?: ArmPose;
  /** Swaps the two arms, so that the left one lies on top. */
  isMirrored?: boolean;
  dropPoints: [x: number, y: number][];
}

export const GESTURES = {
  hands: {
    rightArm: { elbow: '22 -79', wrist: '6 -82', handAngle: -52 },
    dropPoints: [
      [0, -101],
      [-5, -76],
      [0, -72],
      [5, -76],
    ],
  },
  mouth: {
    rightArm: { elbow: '22 -85', wrist: '10 -110', handAngle: -70 },
    leftArm: ARM_POSES.atSide,
    dropPoints: [
      [2, -107],
      [-2, -100],
      [5, -97],
    ],
  },
  nose: {
    rightArm: { elbow: '19 -88', wrist: '5 -112', handAngle: -28 },
    leftArm: { elbow: '23 -81', wrist: '17 -101', handAngle: -20 },
    dropPoints: [
      [3, -113],
      [1, -103],
    ],
  },
  face: {
    rightArm: { elbow: '18 -85', wrist: '6 -112', handAngle: -6 },
    dropPoints: [
      [-16, -122],
      [16, -122],
      [-20, -113],
      [20, -113],
      [0, -102],
    ],
  },
  arms: {
    rightArm: { elbow: '20 -84', wrist: '-4 -87', handAngle: -135 },
    leftArm: { elbow: '24 -80', wrist: '0 -73', handAngle: -105 },
    isMirrored: true,
    dropPoints: [
      [-27, -73],
      [-19, -71],
      [-10, -69],
    ],
  },
  head: {
    rightArm: { elbow: '30 -114', wrist: '13 -128', handAngle: -66 },
    dropPoints: [
      [-20, -140],
      [20, -140],
    ],
  },
  ears: {
    rightArm: { elbow: '28 -90', wrist: '15 -108', handAngle: 2, handShape: 'pointing' },
    dropPoints: [
      [-20, -127],
      [20, -127],
    ],
  },
  shoulder: {
    leftArm: ARM_POSES.atSide,
    rightArm: { elbow: '16 -86', wrist: '-6 -99', handAngle: -50 },
    dropPoints: [],
  },
} satisfies Record<string, Gesture>;

const CLOSE_UP: Placement = { x: 0, y: 150, scale: 2.2 };
const BARE_HEAD = <FrontHead hasCap={false} />;

export function Washing({
  gesture,
  isDry = false,
}: {
  gesture: Gesture;
  isDry?: boolean;
}): ReactNode {
  const { rightArm, leftArm, isMirrored, dropPoints } = gesture;
  return (
    <Man {...CLOSE_UP} head={BARE_HEAD}>
      <PlacedGroup x={0} y={0} isMirrored={isMirrored}>
        <Arms rightArm={rightArm} leftArm={leftArm} isForearmBare />
      </PlacedGroup>
      {!isDry && <Drops points={dropPoints} />}
    </Man>
  );
}

function Basin(): ReactNode {
  return (
    <G>
      <Path d="M-70 -22Q-62 6 -36 6H36Q62 6 70 -22Z" fill={COLORS.terracotta} />
      <Ellipse cy={-22} rx={70} ry={9} fill={COLORS.sky} stroke={COLORS.clay} strokeWidth={3} />
    </G>
  );
}

export function Ewer(): ReactNode {
  return (
    <G>
      <PlacedGroup x={44} y={0} scale={0.65}>
        <Basin />
      </PlacedGroup>
      <Stroke d="M-54 -84C-92 -92 -92 -44 -68 -38" color={COLORS.teal} width={6} />
      <Stroke d="M-16 -34C6 -38 -4 -74 20 -78" color={COLORS.teal} width={8} />
      <Path
        d="M-60 4L-54 -8C-86 -20 -80 -60 -54 -68V-92L-59 -100H-29L-34 -92V-68C-8 -60 -2 -20 -34 -8L-28 4Z"
        fill={COLORS.turquoise}
      />
      <Path d="M-57 -100Q-44 -122 -31 -100Z" fill={COLORS.gold} />
      <Path d={createStarPath(-44, -38, 15)} fill={COLORS.ivory} />
      <PlacedGroup x={30} y={-76} scale={2.4}>
        <Drops
          points={[
            [0, 0],
            [4, 8],
            [6, 16],
          ]}
        />
      </PlacedGroup>
    </G>
  );
}

export function WashingFoot(): ReactNode {
  return (
    <G>
      <Basin />
      <Path
        d="M-46 -130H-10L-14 -76Q-8 -62 34 -50Q52 -48 50 -39Q48 -34 36 -34H-34Q-50 -34 -46 -52L-41 -76Z"
        fill={SKIN}
        stroke={SKIN_OUTLINE}
      />
      <Stroke d="M-32 -66Q-27 -59 -22 -66M36 -45H47M34 -40H46" color={SKIN_OUTLINE} width={1.4} />
      <Path d="M-54 -164H-2L-6 -122H-50Z" fill={ROBE.fill} />
      <Stroke d="M-48 -122H-8" color={ROBE.outline} width={12} />
      <Stroke d="M98 -132H34Q22 -132 22 -118" color={COLORS.darkSlate} width={9} />
      <Stroke d="M50 -136V-146M42 -147H58" color={COLORS.darkSlate} width={5} />
      <PlacedGroup x={22} y={-108} scale={2.4}>
        <Drops
          points={[
            [0, 0],
            [-4, 7],
            [3, 9],
            [-9, 13],
            [-1, 15],
          ]}
        />
      </PlacedGroup>
    </G>
  );
}

/** The figure stands behind a tiled screen. */
export function Shower({ gesture }: { gesture: Gesture }): ReactNode {
  return (
    <G>
      <Stroke d="M0 -164V-152" color={COLORS.darkSlate} width={6} />
      <Path d="M-24 -142Q0 -166 24 -142Z" fill={COLORS.darkSlate} />
      <PlacedGroup x={0} y={130} scale={1.8}>
        <Path d="M-16 -100Q-15 -107 0 -107Q15 -107 16 -100V-80H-16Z" fill={SKIN} />
        <G transform="translate(0 -122)">{BARE_HEAD}</G>
        <Arms
          rightArm={gesture.rightArm}
          leftArm={gesture.leftArm}
          cloth={{ fill: SKIN, outline: SKIN }}
          isForearmBare
        />
      </PlacedGroup>
      <Stroke
        d="M-20 -135L-52 -52M-8 -135L-11 -118M8 -135L11 -118M20 -135L52 -52M0 -135V-118"
        color={COLORS.turquoise}
        width={2.2}
        strokeDasharray="4 8"
      />
      <Rect x={-84} y={-44} width={168} height={60} rx={4} fill={COLORS.teal} />
      <Path
        d={[-56, 0, 56].map((x) => createStarPath(x, -15, 18)).join('')}
        fill={COLORS.turquoise}
      />
    </G>
  );
}

function Sand(): ReactNode {
  return (
    <G>
      <Path d="M-150 16Q-90 -30 0 -28Q90 -30 150 16Z" fill={COLORS.stone} />
      <Shade d="M60 -25Q112 -16 150 16H70Q84 -4 60 -25Z" />
      <Stroke
        d="M-84 2h1M-62 -10h1M-48 6h1M-4 4h1M8 -12h1M50 4h1M96 4h1"
        color={COLORS.darkStone}
        width={3}
      />
    </G>
  );
}

export function Earth(): ReactNode {
  return (
    <G>
      <Palm x={-24} y={-22} scale={1.1} />
      <Sand />
      <Path d="M22 -20Q26 -46 46 -44Q66 -42 68 -18Z" fill={COLORS.darkStone} />
      <Highlight d="M33 -32Q37 -39 45 -38" />
    </G>
  );
}

export function StrikingEarth(): ReactNode {
  const placement = { x: 0, y: 106, scale: 1.9 };
  return (
    <G>
      <Man {...placement} head={BARE_HEAD} />
      <Sand />
      <PlacedGroup {...placement}>
        <Arms rightArm={{ elbow: '21 -82', wrist: '15 -65', handAngle: 185 }} isForearmBare />
      </PlacedGroup>
    </G>
  );
}
