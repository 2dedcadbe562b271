import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../i18n/language-context';
import { getDirection, type TextLanguage } from '../i18n/languages';
import { localizeDigits } from '../i18n/localize-digits';
import type { ColorName } from './theme/themes';
import { getFontStyle, type FontOptions } from './theme/typography';

interface TextProps extends NativeTextProps, Partial<FontOptions> {
  color?: ColorName;
  isCentered?: boolean;
}

function localizeChildren(children: ReactNode, language: TextLanguage): ReactNode {
  if (language !== 'bn') return children;
  return Children.map(children, (child) =>
    typeof child === 'string' || typeof child === 'number'
      ? localizeDigits(String(child), language)
      : child,
  );
}

/** `language` selects the typeface, direction and digits; it defaults to the interface language. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  language,
  weight,
  scale,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const interfaceLanguage = useLanguage();
  const font = { language: language ?? interfaceLanguage, variant, weight, scale };
  const isTruncatedUrdu = font.language === 'ur' && textProps.numberOfLines !== undefined;
  return (
    <NativeText
      accessibilityLanguage={font.language}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text(font, color, isCentered), isTruncatedUrdu && styles.overhang, style]}
    >
      {localizeChildren(children, font.language)}
    </NativeText>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (font: FontOptions, color: ColorName, isCentered: boolean) => ({
    ...getFontStyle(font),
    color: theme.colors[color],
    direction: getDirection(font.language),
    // Native text treats 'left' as the start edge of its own direction.
    textAlign: isCentered ? 'center' : 'left',
    includeFontPadding: false,
    flexShrink: 1,
  }),
  // Truncation clips to the box, and without its top stroke a leading گ reads as ل.
  overhang: { paddingHorizontal: 5 },
}));
