import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { PlacedGroup, Shade, Stroke } from '../../../../ui/artwork';
import { Arm, BackHead, ROBE, SideHead, SKIN, SKIN_OUTLINE, type ArmPose } from './body-parts';
import { Arrow, Mat } from './scenery';
import { ARM_POSES, Arms, Man, Woman } from './standing-figures';

interface StandingProps {
  pose: ArmPose;
  womanPose?: ArmPose;
}

export function Standing({ pose, womanPose = pose }: StandingProps): ReactNode {
  return (
    <G>
      <Mat x={-33} width={62} />
      <Mat x={33} width={62} />
      <Man x={-33} y={1}>
        <Arms rightArm={pose} />
      </Man>
      <Woman x={33} y={1} pose={womanPose} />
    </G>
  );
}

export function Bowing(): ReactNode {
  return (
    <G>
      <Mat width={170} />
      <PlacedGroup x={-10} y={0} scale={1.3}>
        <Stroke d="M-22 -12V-3H-9" color={SKIN} width={6.5} />
        <SideHead center="46 -69" angle={85} />
        <Path
          d="M-31 -9L-34 -64Q-34 -81 -17 -81H22Q34 -81 34 -69Q34 -57 22 -57L-8 -56L-12 -9Z"
          fill={ROBE.fill}
        />
        <Shade d="M-31 -9L-34 -64L-26 -50L-25 -9Z" />
        <Arm shoulder="22 -68" pose={{ elbow: '7 -55', wrist: '-9 -42', handAngle: 205 }} />
      </PlacedGroup>
    </G>
  );
}

export function Prostrating(): ReactNode {
  return (
    <G>
      <Mat width={210} />
      <PlacedGroup x={0} y={0} scale={1.55}>
        <Stroke d="M-42 -14L-50 -16L-49 -3H-44" color={SKIN} width={6} />
        <SideHead center="40 -11" angle={112} />
        <Stroke d="M-8 -7L-42 -13" color={ROBE.outline} width={14} strokeLinecap="butt" />
        <Path
          d="M-17 -6L-26 -40Q-27 -58 -8 -55L22 -37Q33 -29 27 -20Q22 -14 13 -19L0 -27L2 -9Q1 0 -8 0Q-15 0 -17 -6Z"
          fill={ROBE.fill}
        />
        <Arm
          shoulder="20 -29"
          pose={{ elbow: '10 -17', wrist: '27 -4', handAngle: 92, handShape: 'flat' }}
        />
      </PlacedGroup>
    </G>
  );
}

/** A sole with its heel on the origin and its toes towards positive y. */
function Sole({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M-3.6 3Q-3.6 -1 0 -1Q3.6 -1 3.6 3L5.4 17Q5.4 21 0 21Q-5.4 21 -5.4 17Z"
        fill={SKIN}
        stroke={SKIN_OUTLINE}
        strokeWidth={0.8}
      />
      <Stroke d="M-2 18V20.5M0.6 18V20.5M3 18V20" color={SKIN_OUTLINE} width={0.7} />
    </G>
  );
}

interface SittingProps {
  /** On the ground with the left foot passed to the right, instead of on the left foot. */
  isOnGround?: boolean;
  isPointing?: boolean;
}

/** How much lower the body is when it does not rest on a foot. */
const FOOT_HEIGHT = 8;

function SittingFromSide({ isOnGround, isPointing }: SittingProps): ReactNode {
  const drop = isOnGround ? FOOT_HEIGHT : 0;
  return (
    <G>
      {!isOnGround && <Stroke d="M-8 -3H-22" color={SKIN_OUTLINE} width={6} />}
      <G transform={`translate(0 ${drop})`}>
        <SideHead center="-6 -83" angle={14} />
        <Stroke d="M-11 -21L-9 -58" color={ROBE.fill} width={25} />
      </G>
      <Stroke d="M-18 -9L-28 -16L-29 -3H-24" color={SKIN} width={6} />
      <Stroke d="M24 -7L-14 -7" color={ROBE.outline} width={13} />
      <Stroke d={`M-11 ${drop - 21}L23 -10`} color={ROBE.fill} width={18} />
      <Arm
        shoulder={`-9 ${drop - 59}`}
        pose={{
          elbow: `-4 ${drop - 37}`,
          wrist: `14 ${drop / 4 - 25}`,
          handAngle: isPointing ? 88 : 108,
          handShape: isPointing ? 'pointing' : 'flat',
        }}
      />
    </G>
  );
}

function SittingFromBehind({ isOnGround }: SittingProps): ReactNode {
  return (
    <G>
      <Stroke d="M-14 -8H20" color={ROBE.outline} width={14} />
      <G transform={isOnGround ? `translate(-7 ${FOOT_HEIGHT})` : undefined}>
        <Stroke d="M-14 -62L-21 -38M14 -62L21 -38" color={ROBE.outline} width={9} />
        <G transform="translate(0 -83)">
          <BackHead />
        </G>
        <Path
          d="M-16 -62Q-15 -70 0 -70Q15 -70 16 -62L19 -20Q19 -8 6 -8H-6Q-19 -8 -19 -20Z"
          fill={ROBE.fill}
        />
      </G>
      <Sole transform={`translate(${isOnGround ? 14 : -13} -4) rotate(-90)`} />
      <Sole transform={`translate(${isOnGround ? 20 : 15} -20)`} />
    </G>
  );
}

/** From the side and from behind, where the feet can be seen. */
export function Sitting(props: SittingProps): ReactNode {
  return (
    <G>
      <Mat x={-54} width={104} />
      <Mat x={56} width={104} />
      <PlacedGroup x={-54} y={0} scale={1.3}>
        <SittingFromSide {...props} />
      </PlacedGroup>
      <PlacedGroup x={54} y={0} scale={1.3}>
        <SittingFromBehind {...props} />
      </PlacedGroup>
    </G>
  );
}

/** From behind, so that the figure's right is the viewer's. */
export function Salam({ isOnBothSides = false }: { isOnBothSides?: boolean }): ReactNode {
  const arrow = (
    <Arrow d="M34 -128Q62 -128 76 -106" headTransform="translate(76 -106) rotate(58)" />
  );
  return (
    <G>
      <Man x={0} y={200} scale={2.5} head={<SideHead center="1 0" angle={0} />}>
        <Arms rightArm={ARM_POSES.atSide} />
      </Man>
      {arrow}
      {isOnBothSides && (
        <G transform="scale(-1 1)" opacity={0.5}>
          {arrow}
        </G>
      )}
    </G>
  );
}
