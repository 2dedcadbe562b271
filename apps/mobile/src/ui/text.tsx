import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../i18n/language-context';
import { getDirection, type Direction, type TextLanguage } from '../i18n/languages';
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

/** A no-break space keeps a pause or end-of-verse mark on the line of the word that it follows. */
function attachPauseMarks(text: string): string {
  return text.replace(/ (?=[\u06d6-\u06dd])/g, '\u00a0');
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

function isLatinOnly(children: ReactNode): boolean {
  return Children.toArray(children).every(
    (child) =>
      typeof child === 'number' || (typeof child === 'string' && !/\p{Script=Arabic}/u.test(child)),
  );
}

/** The Urdu typeface's digits and Latin letters sit below the centre of badges, grids and rows. */
function selectTypefaceLanguage(language: TextLanguage, children: ReactNode): TextLanguage {
  return language === 'ur' && isLatinOnly(children) ? 'en' : language;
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
  const textLanguage = language ?? interfaceLanguage;
  const font = { language: selectTypefaceLanguage(textLanguage, children), variant, weight, scale };
  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text(font, getDirection(textLanguage), color, isCentered), style]}
    >
      {localizeChildren(children, textLanguage)}
    </NativeText>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  text: (font: FontOptions, direction: Direction, color: ColorName, isCentered: boolean) => ({
    ...getFontStyle(font),
    ...getOverhangStyle(font, runtime.fontScale),
    color: theme.colors[color],
    direction,
    writingDirection: direction,
    // Native text treats 'left' as the start edge of its own direction.
    textAlign: isCentered ? 'center' : 'left',
    includeFontPadding: false,
    boxSizing: 'content-box',
    flexShrink: 1,
  }),
}));
