import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, TOUCH_TARGET_SIZE, Touchable, type IconGlyph } from '../../../../ui';

interface ActionButtonProps {
  icon: IconGlyph;
  label: string;
  /** Makes the button a checkbox. */
  isChecked?: boolean;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
}

export function ActionButton({ icon, label, isChecked, onPress }: ActionButtonProps): ReactNode {
  const color = isChecked ? 'accent' : 'primary';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={!onPress}
      onPress={onPress}
      style={styles.action}
    >
      <Icon icon={icon} size={21} color={color} isFilled={isChecked} />
      <Text variant="micro" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
  },
}));
