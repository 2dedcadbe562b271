import type { TimeName } from '@companion/prayer/prayer-names';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useDirection } from '../../../i18n/language-context';
import { createStarPath } from '../../../ui';
import { Crescent } from '../../../ui/artwork/sky';
import { Skyline } from './skyline';

const DAY_SKY = { top: '#0A4A5C', horizon: '#13767F', ground: '#06323B', glow: '#C8F5E6' };

/** `top` and `horizon` keep a contrast of 4.5 with `onHero`. Without `sunY` the moon is drawn. */
const SKIES: Record<
  TimeName,
  { top: string; horizon: string; ground: string; glow: string; sunY?: number }
> = {
  fajr: { top: '#1F2C5C', horizon: '#7C4F7E', ground: '#161B3C', glow: '#FFB199' },
  sunrise: { ...DAY_SKY, sunY: 84 },
  dhuhr: { ...DAY_SKY, sunY: 36 },
  asr: { top: '#6B2F2A', horizon: '#A8562A', ground: '#381814', glow: '#FFD27A', sunY: 96 },
  maghrib: { top: '#2B2152', horizon: '#964555', ground: '#1B1230', glow: '#FF9E5E' },
  isha: { top: '#0B1D36', horizon: '#17455E', ground: '#071524', glow: '#4FA3B5' },
};

const LIGHT_COLOR = '#F9DE9B';
const STARS_PATH = [
  createStarPath(246, 34, 4, 0.35),
  createStarPath(214, 58, 2.5, 0.35),
  createStarPath(340, 22, 2.5, 0.35),
  createStarPath(272, 16, 2, 0.35),
  createStarPath(232, 88, 2, 0.35),
  createStarPath(310, 84, 3, 0.35),
].join('');

interface SkyPanelProps {
  /** The time that began the current part of the day. */
  period: TimeName;
  children: ReactNode;
  /** Drawn on the ground, below the skyline. */
  footer?: ReactNode;
}

/** A mosque under the sky of the time of day. Its text takes the colour `onHero`. */
export function SkyPanel({ period, children, footer }: SkyPanelProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const isMirrored = useDirection() === 'rtl';
  const skyId = useId();
  const glowId = useId();
  const { top, horizon, ground, glow, sunY } = SKIES[period];
  return (
    <View style={styles.panel(ground)}>
      <View style={styles.sky}>
        <View aria-hidden style={styles.gradient}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={top} />
                <Stop offset={1} stopColor={horizon} />
              </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${skyId})`} />
          </Svg>
        </View>
        <View aria-hidden style={styles.scene(isMirrored)}>
          <Svg
            width="100%"
            height="100%"
            viewBox="-600 0 960 200"
            preserveAspectRatio="xMaxYMax slice"
          >
            <Defs>
              <RadialGradient id={glowId}>
                <Stop offset={0} stopColor={glow} stopOpacity={0.8} />
                <Stop offset={1} stopColor={glow} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={280} cy={185} r={150} fill={`url(#${glowId})`} />
            {sunY === undefined ? (
              <>
                <Crescent x={305} y={42} color={LIGHT_COLOR} />
                <Path d={STARS_PATH} fill={LIGHT_COLOR} />
              </>
            ) : (
              <Circle cx={304} cy={sunY} r={17} fill={LIGHT_COLOR} />
            )}
            <Skyline color={ground} windowColor={colors.ornament} />
          </Svg>
        </View>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (backgroundColor: string) => ({
    backgroundColor,
    borderRadius: theme.radius.lg,
    overflow: 'hidden',
  }),
  sky: {
    minHeight: 172,
    justifyContent: 'space-between',
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.xl,
  },
  gradient: { position: 'absolute', inset: 0 },
  scene: (isMirrored: boolean) => ({
    position: 'absolute',
    left: 0,
    right: 0,
    // The overlap hides the seam between the skyline and the ground.
    bottom: -1,
    height: 172,
    transform: [{ scaleX: isMirrored ? -1 : 1 }],
  }),
}));
