import { toRadians } from '@companion/prayer/geodesy';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath } from '../../../ui';
import { KaabaShape } from './kaaba-shape';

const TICK_OUTER_RADIUS = 139;

function createTickPath(stepDegrees: number, length: number): string {
  const innerRadius = TICK_OUTER_RADIUS - length;
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = toRadians(index * stepDegrees);
    const [start, end] = [innerRadius, TICK_OUTER_RADIUS].map(
      (radius) =>
        `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`,
    );
    return `M${start}L${end}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(5, 6);
const MAJOR_TICK_PATH = createTickPath(45, 11);

interface DialFaceProps {
  bearing: number;
  isAligned: boolean;
}

/** Drawn with north at the top. */
export function DialFace({ bearing, isAligned }: DialFaceProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const needleColor = isAligned ? colors.success : colors.primary;
  return (
    <Svg width="100%" height="100%" viewBox="-170 -170 340 340">
      <Circle r={158} fill={isAligned ? colors.successSoft : colors.primarySoft} />
      <Circle
        r={147}
        fill={colors.surface}
        stroke={isAligned ? colors.success : colors.border}
        strokeWidth={2}
      />
      <Path d={MINOR_TICK_PATH} stroke={colors.textMuted} strokeOpacity={0.45} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.textMuted} strokeWidth={2} strokeLinecap="round" />
      <G fill="none" stroke={colors.ornament} strokeLinejoin="round">
        <Path d={createStarPath(0, 0, 90)} fill={colors.ornament} fillOpacity={0.08} />
        <Path d={createStarPath(0, 0, 69)} transform="rotate(22.5)" strokeOpacity={0.7} />
        <Path
          d={createStarPath(0, 0, 53, 0.54)}
          fill={colors.ornament}
          fillOpacity={0.14}
          strokeOpacity={0.7}
        />
      </G>
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -112L13 0L0 26L-13 0Z" fill={needleColor} />
        <Path d="M0 -112L13 0L0 26Z" fill={colors.surface} fillOpacity={0.25} />
        <G transform="translate(0 -142)">
          <Circle r={26} fill={colors.onHero} stroke={needleColor} strokeWidth={3} />
          <G transform="scale(0.88)">
            <KaabaShape />
          </G>
        </G>
      </G>
      <Circle r={6} fill={colors.ornament} stroke={colors.surface} strokeWidth={2} />
    </Svg>
  );
}
