import { useId, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { createStarPath } from './star-path';

const TILE_SIZE = 56;
const TILE_CENTER = TILE_SIZE / 2;
const TILE_PATH =
  createStarPath(TILE_CENTER, TILE_CENTER, TILE_CENTER) +
  createStarPath(TILE_CENTER, TILE_CENTER, TILE_CENTER / 2, 0.54);

/** A faint star-and-cross tiling that fills its parent. */
export function StarPattern({ opacity = 0.13 }: { opacity?: number }): ReactNode {
  const { theme } = useUnistyles();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={TILE_PATH}
              fill="none"
              stroke={theme.colors.ornament}
              strokeOpacity={opacity}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** The tiled panel for a screen's main subject. Its text takes `onHero` or `onHeroMuted`. */
export function HeroPanel({ style, children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <StarPattern />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pattern: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: {
    padding: theme.spacing.xl,
    gap: theme.spacing.md,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.hero,
    overflow: 'hidden',
  },
}));
