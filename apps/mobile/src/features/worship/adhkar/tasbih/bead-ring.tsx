import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

export const BEAD_COUNT = 33;

/** A ring of beads that fills its parent. `fraction` of them, from 0 to 1, are highlighted. */
export function BeadRing({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useUnistyles().theme;
  const highlightedCount = Math.round(fraction * BEAD_COUNT);
  return (
    <View aria-hidden style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox="-56 -56 112 112">
        {Array.from({ length: BEAD_COUNT }, (_, index) => (
          <Circle
            key={index}
            cy={-46}
            r={3.7}
            transform={`rotate(${(index * 360) / BEAD_COUNT})`}
            fill={index < highlightedCount ? colors.ornament : colors.onHeroMuted}
            fillOpacity={index < highlightedCount ? 1 : 0.3}
          />
        ))}
      </Svg>
    </View>
  );
}
