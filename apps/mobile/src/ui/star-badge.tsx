import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './icon';
import { createStarPath } from './star-path';
import { TONE_COLORS, type Tone } from './theme/tones';

const STAR_PATH = createStarPath(50, 50, 47);

interface StarBadgeProps {
  icon?: IconGlyph;
  tone?: Tone;
  size?: number;
  /** Swaps the tone's two colours. */
  isSolid?: boolean;
  children?: ReactNode;
}

/** An eight-pointed tile that frames an icon or a short number. */
export function StarBadge({
  icon,
  tone = 'primary',
  size = 44,
  isSolid = false,
  children,
}: StarBadgeProps): ReactNode {
  const { theme } = useUnistyles();
  const { foreground, background } = TONE_COLORS[tone];
  const fillColor = theme.colors[isSolid ? foreground : background];
  return (
    <View style={styles.badge(size)}>
      <View aria-hidden style={styles.star}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={STAR_PATH}
            fill={fillColor}
            stroke={fillColor}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {icon && <Icon icon={icon} size={size * 0.45} color={isSolid ? background : foreground} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  star: { position: 'absolute' },
});
