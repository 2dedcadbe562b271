import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../i18n/language-context';
import { getDirection, type TextLanguage } from '../i18n/languages';
import { localizeDigits } from '../i18n/localize-digits';
import type { ColorName } from './theme/themes';
import { getFontStyle, getOverhangStyle, type FontOptions } from './theme/typography';

const RIGHT_TO_LEFT_MARK = '\u200f';

interface TextProps extends NativeTextProps, Partial<FontOptions> {
  color?: ColorName;
  isCentered?: boolean;
}

/** Android ignores `writingDirection` and takes a paragraph's direction from its first letter. */
function markRightToLeft(text: string): string {
  return text.replace(/^(?=[^\p{L}\n]*\p{Script=Latin})/gmu, RIGHT_TO_LEFT_MARK);
}

/** A no-break space keeps a pause mark on the line of the word that it follows. */
function attachPauseMarks(text: string): string {
  return text.replace(/ (?=[\u06d6-\u06dc])/g, '\u00a0');
}

const TEXT_FORMATTERS: Partial<Record<TextLanguage, (text: string) => string>> = {
  ar: attachPauseMarks,
  bn: (text) => localizeDigits(text, 'bn'),
  ur: markRightToLeft,
};

function localizeChildren(children: ReactNode, language: TextLanguage): ReactNode {
  const formatText = TEXT_FORMATTERS[language];
  if (!formatText) return children;
  return Children.map(children, (child) =>
    typeof child === 'string' || typeof child === 'number' ? formatText(String(child)) : child,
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
  return (
    <NativeText
      accessibilityLanguage={font.language}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text(font, color, isCentered), style]}
    >
      {localizeChildren(children, font.language)}
    </NativeText>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  text: (font: FontOptions, color: ColorName, isCentered: boolean) => ({
    ...getFontStyle(font),
    ...getOverhangStyle(font, runtime.fontScale),
    color: theme.colors[color],
    direction: getDirection(font.language),
    // Native text treats 'left' as the start edge of its own direction.
    textAlign: isCentered ? 'center' : 'left',
    includeFontPadding: false,
    boxSizing: 'content-box',
    flexShrink: 1,
  }),
}));
