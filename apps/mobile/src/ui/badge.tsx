import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { TONE_COLORS, type Tone } from './theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground } = TONE_COLORS[tone];
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="micro" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
}));
