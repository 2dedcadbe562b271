import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './icon';
import { createStarPath } from './star-path';

const SECTOR_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const CENTER_STAR_PATH = createStarPath(0, 0, 44);
const INNER_STAR_PATH = createStarPath(0, 0, 24, 0.54);
const PETAL_PATH = 'M0 -38L16 -44.6L24 -64L0 -88L-24 -64L-16 -44.6Z';
const DIAMOND_PATH = 'M0 -76L6 -90L0 -99L-6 -90Z';
const INLAY_PATH = 'M0 -52L8 -62L0 -72L-8 -62Z';

interface RosetteProps {
  icon?: IconGlyph;
  size?: number;
}

/** The zellige rosette that is the app's emblem and the illustration of its empty states. */
export function Rosette({ icon, size = 148 }: RosetteProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View aria-hidden style={styles.rosette}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {SECTOR_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d={DIAMOND_PATH} fill={colors.accent} />
            <G transform="rotate(22.5)">
              <Path d={PETAL_PATH} fill={colors.primarySoft} />
              <Path d={INLAY_PATH} fill={colors.ornament} />
            </G>
          </G>
        ))}
        <Path d={CENTER_STAR_PATH} fill={colors.primary} />
        {!icon && <Path d={INNER_STAR_PATH} fill={colors.onPrimary} />}
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={size * 0.19} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rosette: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
