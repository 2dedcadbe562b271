import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from './theme/themes';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View style={styles.fill(fraction, color)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
    overflow: 'hidden',
  },
  fill: (fraction: number, color: ColorName) => ({
    width: `${fraction * 100}%`,
    height: '100%',
    backgroundColor: theme.colors[color],
  }),
}));
