import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStarPath } from '../../../ui';
import { ILLUSTRATION_COLORS, Star } from '../../../ui/artwork';
import { Confetti } from './confetti';
import { Trophy } from './motifs/trophy';
import { PopIn } from './pop-in';

const WINDOW_HEIGHT_RATIO = 0.18;

/** A trophy in a burst of confetti, or a plain star for a round without points. */
export function ResultEmblem({ hasPoints }: { hasPoints: boolean }): ReactNode {
  const size = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  return (
    <View aria-hidden>
      {hasPoints && <Confetti />}
      <PopIn>
        <Svg width={size} height={size} viewBox="-80 -80 160 160">
          <Path d={createStarPath(0, 0, 80)} fill={ILLUSTRATION_COLORS.white} fillOpacity={0.1} />
          <Path d={createStarPath(0, 0, 66)} fill={ILLUSTRATION_COLORS.white} fillOpacity={0.1} />
          {hasPoints ? <Trophy /> : <Star x={0} y={0} scale={7} color={ILLUSTRATION_COLORS.gold} />}
          <Star x={-68} y={-36} />
          <Star x={70} y={34} scale={1.2} />
          <Star x={34} y={-70} scale={0.8} color={ILLUSTRATION_COLORS.gold} />
        </Svg>
      </PopIn>
    </View>
  );
}
