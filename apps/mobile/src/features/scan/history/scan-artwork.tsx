import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { createStarPath, StarPattern } from '../../../ui';

interface ArtworkProps {
  height?: number;
}

function ArtworkFrame({
  height = 132,
  children,
}: ArtworkProps & { children: ReactNode }): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View aria-hidden style={styles.frame}>
      <StarPattern />
      <Svg width="100%" height={height} viewBox="0 0 280 132">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
          <Path
            d="M42 28V16q0-4 4-4h12M132 12h12q4 0 4 4v12M148 104v12q0 4-4 4h-12M58 120H46q-4 0-4-4v-12"
            stroke={colors.ornament}
            strokeWidth={3}
          />
        </G>
      </Svg>
    </View>
  );
}

/** An illuminated page in a viewfinder, beside its translation. */
export function PageArtwork(props: ArtworkProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <ArtworkFrame {...props}>
      <Rect x={58} y={21} width={74} height={90} rx={4} fill={colors.onHero} />
      <Path
        d="M64 105V48q0-9 12-12t19-10q7 7 19 10t12 12v57z"
        stroke={colors.ornament}
        strokeWidth={1.5}
      />
      <Path
        d={createStarPath(95, 43, 7) + createStarPath(74, 73, 4) + createStarPath(84, 95, 4)}
        fill={colors.ornament}
      />
      <Path
        d="M119 62h-14m-6 0H86m-6 0h-9M119 73h-8m-6 0H84M119 84H99m-6 0h-7m-6 0h-9M119 95h-11m-6 0h-8"
        stroke={colors.hero}
        strokeWidth={3}
      />
      <Path
        d="M176 36h58q8 0 8 8v44q0 8-8 8h-58q-8 0-8-8V74l-9-8 9-8V44q0-8 8-8z"
        fill={colors.ornament}
      />
      <Path
        d="M180 64l7-17 7 17m-11-5h8M203 52h27m-27 11h18M180 75h50m-50 10h34"
        stroke={colors.hero}
        strokeWidth={3}
      />
    </ArtworkFrame>
  );
}

/** A jar with a barcode in a viewfinder, beside a checked ingredient list. */
export function LabelArtwork(props: ArtworkProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <ArtworkFrame {...props}>
      <Path
        d="M72 34h46v4q10 4 10 14v49q0 10-10 10H72q-10 0-10-10V52q0-10 10-14z"
        fill={colors.onHeroMuted}
      />
      <Rect x={68} y={21} width={54} height={13} rx={4} fill={colors.ornament} />
      <Rect x={62} y={55} width={66} height={42} fill={colors.onHero} />
      <Path
        d="M73 63h3v26h-3zm5 0h1.5v26H78zm4 0h4v26h-4zm7 0h1.5v26H89zm4 0h2v26h-2zm5 0h4v26h-4zm6 0h1.5v26H104zm5 0h2v26h-2zm4 0h4v26h-4z"
        fill={colors.hero}
      />
      <Rect x={166} y={28} width={76} height={76} rx={8} fill={colors.onHero} />
      {[45, 66, 87].map((centerY) => (
        <G key={centerY}>
          <Circle cx={183} cy={centerY} r={8} fill={colors.ornament} />
          <Path
            d={`M179 ${centerY}l3 3 5-6M199 ${centerY}h32`}
            stroke={colors.hero}
            strokeWidth={2.5}
          />
        </G>
      ))}
    </ArtworkFrame>
  );
}

/** A forwarded message in a viewfinder, beside an open book with a seal. */
export function QuoteArtwork(props: ArtworkProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <ArtworkFrame {...props}>
      <Path
        d="M64 28h62q8 0 8 8v52q0 8-8 8H82l-14 12V96h-4q-8 0-8-8V36q0-8 8-8z"
        fill={colors.onHero}
      />
      <Path
        d="M68 57v-8q0-9 9-11v4q-4 2-4 6h4v9zm13 0v-8q0-9 9-11v4q-4 2-4 6h4v9z"
        fill={colors.ornament}
      />
      <Path d="M99 54h23M69 69h53M69 82h34" stroke={colors.hero} strokeWidth={3} />
      <Path d="M205 42q-18-10-41-6v58q23-4 41 6z" fill={colors.onHero} />
      <Path d="M207 42q18-10 41-6v58q-23-4-41 6z" fill={colors.onHeroMuted} />
      <Path
        d="M173 51q12-1 23 4m-23 9q12-1 23 4m-23 9q12-1 23 4M239 51q-12-1-23 4m23 9q-12-1-23 4"
        stroke={colors.hero}
        strokeWidth={2.5}
      />
      <Path d={createStarPath(242, 94, 18)} fill={colors.ornament} />
      <Path d="M236 94l4 5 8-10" stroke={colors.hero} strokeWidth={3} />
    </ArtworkFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { backgroundColor: theme.colors.hero },
}));
