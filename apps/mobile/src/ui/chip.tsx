import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { TextLanguage } from '../i18n/languages';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { TOUCH_TARGET_SIZE } from './theme/tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconGlyph;
  language?: TextLanguage;
}

/** One option of a short single-choice set. Chips grow to share their row. */
export function Chip({ label, isSelected, onPress, icon, language }: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  const glyph = icon ?? (isSelected ? Check : undefined);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip(isSelected)}
    >
      {glyph && <Icon icon={glyph} size={17} color={color} />}
      <Text variant="label" scale={0.94} color={color} language={language} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
}));
