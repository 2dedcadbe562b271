import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useLanguage } from '../i18n/language-context';
import { detectScriptLanguage, getDirection, type TextLanguage } from '../i18n/languages';
import { Column } from './stack';
import { Text } from './text';
import { TOUCH_TARGET_SIZE } from './theme/tokens';
import { getFontStyle } from './theme/typography';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only, as in a search field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
}

export function TextField({
  label,
  value,
  isLabelHidden,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const language = detectScriptLanguage(value, useLanguage());
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={theme.colors.textMuted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        style={[styles.input(language, errorMessage !== undefined), style]}
      />
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (language: TextLanguage, hasError: boolean) => ({
    ...getFontStyle({ language, variant: 'body' }),
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: theme.spacing.md,
    // Nastaliq's tall lines already fill most of the field.
    paddingVertical: getDirection(language) === 'rtl' ? 5 : 11,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: hasError ? theme.colors.danger : theme.colors.border,
    backgroundColor: theme.colors.surface,
    color: theme.colors.text,
  }),
}));
