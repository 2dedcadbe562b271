import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { ILLUSTRATION_COLORS, Star } from '../../../ui/artwork';
import { isSafeLevel, LEVEL_COUNT, LEVELS } from './ladder';

const STAR_SIZE = 12;
const MIN_ARCH_HEIGHT = 10;
const STAGGER_MS = 40;

interface LadderArchesProps {
  correctCount: number;
  height: number;
}

/** A rising arcade with one arch per level. Passed levels are lit, and safe levels have a star. */
export function LadderArches({ correctCount, height }: LadderArchesProps): ReactNode {
  const heightStep = (height - MIN_ARCH_HEIGHT) / LEVEL_COUNT;
  return (
    <View aria-hidden style={styles.arcade}>
      {LEVELS.map((level) => (
        <View key={level} style={styles.column}>
          {isSafeLevel(level) && (
            <Svg width={STAR_SIZE} height={STAR_SIZE}>
              <Star x={STAR_SIZE / 2} y={STAR_SIZE / 2} />
            </Svg>
          )}
          <View style={styles.arch(MIN_ARCH_HEIGHT + level * heightStep)}>
            {level <= correctCount && (
              <Animated.View
                entering={FadeInDown.delay(level * STAGGER_MS)}
                style={{ flex: 1, backgroundColor: ILLUSTRATION_COLORS.gold }}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  arcade: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  arch: (height: number) => ({
    height,
    alignSelf: 'stretch',
    borderTopLeftRadius: theme.radius.lg,
    borderTopRightRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: ILLUSTRATION_COLORS.gold,
    backgroundColor: theme.colors.hero,
    overflow: 'hidden',
  }),
}));
