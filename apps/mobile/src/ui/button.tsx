import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import type { ColorName } from './theme/themes';
import { TOUCH_TARGET_SIZE } from './theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySoft' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

interface ControlProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

interface ButtonProps extends ControlProps {
  icon?: IconGlyph;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { theme } = useUnistyles();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      actionName={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[styles.control(background, isDisabled), styles.labelled, style]}
    >
      {isLoading && <ActivityIndicator color={theme.colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={19} color={foreground} />}
      <Text variant="label" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconGlyph;
  color?: ColorName;
  isFilled?: boolean;
  isDirectional?: boolean;
}

/** `label` is the accessible name and is not drawn. */
export function IconButton({
  label,
  icon,
  color,
  isFilled,
  isDirectional,
  variant = 'plain',
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      actionName={label}
      disabled={isDisabled}
      {...touchableProps}
      style={[styles.control(background, isDisabled), style]}
    >
      <Icon
        icon={icon}
        color={color ?? foreground}
        isFilled={isFilled}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: (background: ColorName | undefined, isDisabled: boolean) => ({
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.md,
    backgroundColor: background ? theme.colors[background] : 'transparent',
    opacity: isDisabled ? 0.45 : 1,
  }),
  labelled: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
}));
