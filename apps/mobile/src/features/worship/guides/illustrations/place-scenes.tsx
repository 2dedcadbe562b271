import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../../ui';
import {
  createArcadePath,
  createDomePath,
  ILLUSTRATION_COLORS as COLORS,
  PlacedGroup,
  Shade,
  Stroke,
} from '../../../../ui/artwork';
import { KaabaShape } from '../../qibla';
import { FrontHead } from './body-parts';
import { Arrow } from './scenery';
import { ARM_POSES, Arms, Man, Woman } from './standing-figures';

export function Bier(): ReactNode {
  return (
    <G>
      <Stroke d="M-92 -38H92M-56 -38V2M56 -38V2" color={COLORS.brown} width={6} />
      <Path d="M-72 -28V-56Q-72 -80 -48 -80H48Q72 -80 72 -56V-28Z" fill={COLORS.deepGreen} />
      <Stroke d="M-70 -35H70" color={COLORS.gold} width={2.5} />
      <Path d={[-40, 0, 40].map((x) => createStarPath(x, -58, 10)).join('')} fill={COLORS.gold} />
    </G>
  );
}

export function Book(): ReactNode {
  return (
    <G>
      <Stroke d="M-58 -62L44 0M58 -62L-44 0" color={COLORS.brown} width={10} />
      {[false, true].map((isMirrored) => (
        <PlacedGroup key={String(isMirrored)} x={0} y={-36} isMirrored={isMirrored}>
          <Path d="M0 0L76 -34L66 -76L0 -50Z" fill={COLORS.teal} />
          <Path
            d="M0 -9Q24 -34 66 -40L54 -88Q20 -84 0 -62Z"
            fill={COLORS.white}
            stroke={COLORS.sand}
          />
          <Stroke
            d="M12 -58Q26 -71 46 -74M12 -44Q28 -58 50 -62M12 -30Q30 -46 53 -50"
            color={COLORS.gold}
            width={3}
          />
        </PlacedGroup>
      ))}
    </G>
  );
}

export function Mosque(): ReactNode {
  return (
    <G>
      {[-72, 72].map((x) => (
        <G key={x}>
          <Rect x={x - 6} y={-104} width={12} height={104} fill={COLORS.terracotta} />
          <Path d={createDomePath({ x, y: -104, width: 16, height: 20 }, 0.3)} fill={COLORS.teal} />
          <Stroke d={`M${x - 8} -80h16`} color={COLORS.gold} width={4} />
        </G>
      ))}
      <Stroke d="M0 -118V-132" color={COLORS.gold} width={3} />
      <Path
        d={createDomePath({ x: 0, y: -56, width: 76, height: 66 }, 0.35)}
        fill={COLORS.turquoise}
      />
      <Rect x={-66} y={-58} width={132} height={58} fill={COLORS.clay} />
      <Path
        d={createArcadePath({ x: 0, y: 0, width: 124, height: 42 }, 5)}
        fill={COLORS.deepTeal}
      />
    </G>
  );
}

export function Ihram(): ReactNode {
  const cloth = { fill: COLORS.white, outline: COLORS.stone };
  return (
    <G>
      <Man x={-33} y={1} head={<FrontHead hasCap={false} />}>
        <Path d="M-17 -72H17L19 -8Q0 -5 -19 -8Z" fill={cloth.fill} stroke={cloth.outline} />
        <Arms rightArm={ARM_POSES.atSide} cloth={cloth} isForearmBare />
        <Path
          d="M-5 -108L0 -102L5 -108Q18 -107 20 -100L25 -76Q0 -56 -25 -76L-20 -100Q-18 -107 -5 -108Z"
          fill={cloth.fill}
          stroke={cloth.outline}
        />
        <Stroke
          d="M14 -105Q4 -86 -22 -84M18 -98Q8 -78 -14 -74M5 -64L8 -9"
          color={cloth.outline}
          width={0.8}
        />
      </Man>
      <Woman x={33} y={1} pose={ARM_POSES.atSide} />
    </G>
  );
}

export function Kaaba(): ReactNode {
  return (
    <G>
      <PlacedGroup x={0} y={-60} scale={3.2}>
        <KaabaShape />
      </PlacedGroup>
      <Circle cy={-18} r={6} fill={COLORS.night} stroke={COLORS.mist} strokeWidth={3.5} />
    </G>
  );
}

/** From above, with north at the top: the Black Stone is in the eastern corner. */
export function Tawaf(): ReactNode {
  return (
    <G transform="translate(0 -76)">
      <Circle r={78} fill={COLORS.white} stroke={COLORS.sand} strokeWidth={3} />
      <G transform="rotate(-45)">
        <Rect x={-19} y={-19} width={38} height={38} fill={COLORS.charcoal} />
        <Rect x={-14} y={-14} width={28} height={28} fill="none" stroke={COLORS.gold} />
        <Stroke d="M-17 -25A17 17 0 0 1 17 -25" color={COLORS.stone} width={4} />
      </G>
      <Stroke d="M30 0H76" color={COLORS.green} width={3} />
      <Circle cx={27} r={4} fill={COLORS.night} stroke={COLORS.slate} strokeWidth={2} />
      {[0, 120, 240].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Arrow d="M59 -10A60 60 0 0 0 0 -60" headTransform="translate(0 -60) rotate(180)" />
        </G>
      ))}
    </G>
  );
}

export function SafaAndMarwa(): ReactNode {
  return (
    <G>
      {[false, true].map((isMirrored) => (
        <PlacedGroup key={String(isMirrored)} x={0} y={0} isMirrored={isMirrored}>
          <Path d="M56 2L72 -34L88 -42L104 -64L126 -44L150 2Z" fill={COLORS.darkStone} />
          <Shade d="M104 -64L126 -44L150 2H112Z" />
          <Stroke d="M34 -4V-68" color={COLORS.green} width={4} />
          <Circle cx={34} cy={-72} r={6} fill={COLORS.lightGreen} />
        </PlacedGroup>
      ))}
      <Stroke d="M-50 0H50" color={COLORS.brown} width={3} strokeDasharray="3 9" />
      <Arrow d="M-54 -118H50" headTransform="translate(50 -118)" />
      <Arrow d="M54 -98H-50" headTransform="translate(-50 -98) rotate(180)" />
    </G>
  );
}

export function Scissors(): ReactNode {
  return (
    <G transform="translate(0 -72)">
      {[false, true].map((isMirrored) => (
        <PlacedGroup key={String(isMirrored)} x={0} y={0} isMirrored={isMirrored}>
          <Path
            d="M-18 26L-7 -6L30 -62Q26 -26 6 4L-12 30Z"
            fill={isMirrored ? COLORS.slate : COLORS.darkSlate}
          />
          <Circle cx={-23} cy={40} r={14} fill="none" stroke={COLORS.terracotta} strokeWidth={7} />
        </PlacedGroup>
      ))}
      <Circle r={3.5} fill={COLORS.gold} />
    </G>
  );
}
