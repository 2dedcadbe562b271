import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath } from '../../ui';
import { KaabaShape } from '../worship/qibla';

// Each artwork is SVG content that fits an 80-unit square centred on the origin.

export function QiblaArtwork(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <G>
      <Path d="M0 -42L9 -28H-9Z" transform="rotate(45)" fill={colors.accent} />
      <Circle r={30} fill={colors.onHero} stroke={colors.primary} strokeWidth={3} />
      <Circle
        r={25}
        fill="none"
        stroke={colors.ornament}
        strokeWidth={3}
        strokeDasharray="1 5.545"
      />
      <G transform="scale(0.85)">
        <KaabaShape />
      </G>
    </G>
  );
}

export function QuranArtwork(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-28 2L22 30M28 2L-22 30" stroke={colors.accent} strokeWidth={5} />
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M0 15L38 -2L33 -22L0 -10Z" fill={colors.primary} />
          <Path d="M0 10Q12 -3 33 -5L27 -30Q10 -28 0 -17Z" fill={colors.onHero} />
          <Path
            d="M6 -15Q13 -21 23 -23M6 -8Q14 -15 25 -17M6 -1Q15 -9 26 -11"
            fill="none"
            stroke={colors.ornament}
            strokeWidth={1.6}
          />
        </G>
      ))}
      <Path d="M0 -17V10" stroke={colors.ornament} />
    </G>
  );
}

export function LanternArtwork(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <G>
      <Circle cy={4} r={31} fill={colors.ornament} fillOpacity={0.22} />
      <Circle cy={-32} r={3.5} fill="none" stroke={colors.accent} strokeWidth={2} />
      <Path
        d="M0 -29C4 -22 14 -21 14 -13H19L13 22L9 26L13 32H-13L-9 26L-13 22L-19 -13H-14C-14 -21 -4 -22 0 -29Z"
        fill={colors.accent}
      />
      <Path d="M-5 19L-6 -2Q-6 -7 0 -10Q6 -7 6 -2L5 19Z" fill={colors.onHero} />
      <Path
        d="M-15 -9H-9.5L-8 19H-10.5ZM15 -9H9.5L8 19H10.5Z"
        fill={colors.onHero}
        fillOpacity={0.6}
      />
      <Path
        d={createStarPath(-31, -20, 5, 0.4) + createStarPath(33, 18, 4, 0.4)}
        fill={colors.ornament}
      />
    </G>
  );
}

export function TilesArtwork(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <G>
      <Rect
        x={-32}
        y={-28}
        width={52}
        height={54}
        rx={6}
        transform="rotate(-12)"
        fill={colors.ornament}
      />
      <G transform="translate(5 1) rotate(6)">
        <Rect x={-27} y={-28} width={54} height={56} rx={6} fill={colors.primary} />
        <Path
          d={createStarPath(0, 0, 22)}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={1.5}
        />
        <Path d={createStarPath(0, 0, 16, 0.54)} transform="rotate(22.5)" fill={colors.onPrimary} />
        <Circle r={4} fill={colors.ornament} />
      </G>
    </G>
  );
}
