import { getDirection, type Direction, type TextLanguage } from '../../i18n/languages';

export type FontWeight = 'regular' | 'medium' | 'bold';

const VARIANTS = {
  display: { fontSize: 34, weight: 'bold' },
  title: { fontSize: 25, weight: 'bold' },
  heading: { fontSize: 18, weight: 'bold' },
  lead: { fontSize: 19, weight: 'regular' },
  body: { fontSize: 16, weight: 'regular' },
  label: { fontSize: 16, weight: 'medium' },
  caption: { fontSize: 13.5, weight: 'regular' },
  micro: { fontSize: 12, weight: 'medium' },
} as const;
export type TextVariant = keyof typeof VARIANTS;

interface Overhang {
  top: number;
  bottom: number;
  side: number;
}

interface Typeface {
  families: Record<FontWeight, string>;
  sizeScale: number;
  lineHeightRatio: number;
  /** How far ink can leave the line box, in em. tools/text-bounds checks both fields. */
  overhang?: Overhang;
}

const LATIN: Typeface = {
  families: {
    regular: 'Outfit_400Regular',
    medium: 'Outfit_500Medium',
    bold: 'Outfit_600SemiBold',
  },
  sizeScale: 1,
  lineHeightRatio: 1.42,
};

const TYPEFACES: Record<TextLanguage, Typeface> = {
  en: LATIN,
  ms: LATIN,
  so: LATIN,
  fr: LATIN,
  bn: {
    families: {
      regular: 'NotoSansBengali_400Regular',
      medium: 'NotoSansBengali_600SemiBold',
      bold: 'NotoSansBengali_600SemiBold',
    },
    sizeScale: 0.97,
    lineHeightRatio: 1.62,
  },
  ur: {
    families: {
      regular: 'NotoNastaliqUrdu_400Regular',
      medium: 'NotoNastaliqUrdu_400Regular',
      bold: 'NotoNastaliqUrdu_600SemiBold',
    },
    sizeScale: 0.98,
    lineHeightRatio: 2.3,
    overhang: { top: 0.85, bottom: 1.05, side: 0.45 },
  },
  ar: {
    families: {
      regular: 'AmiriQuran_400Regular',
      medium: 'AmiriQuran_400Regular',
      bold: 'AmiriQuran_400Regular',
    },
    sizeScale: 1.25,
    // The line box holds every vowel sign, because Android can clip a text's bottom padding.
    lineHeightRatio: 3.15,
    overhang: { top: 0, bottom: 0, side: 0.55 },
  },
};

export interface FontOptions {
  language: TextLanguage;
  variant: TextVariant;
  weight?: FontWeight;
  /** Multiplies the variant's font size and line height. */
  scale?: number;
}

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  writingDirection: Direction;
}

export function getFontStyle({ language, variant, weight, scale = 1 }: FontOptions): FontStyle {
  const typeface = TYPEFACES[language];
  const fontSize = VARIANTS[variant].fontSize * typeface.sizeScale * scale;
  return {
    fontFamily: typeface.families[weight ?? VARIANTS[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
    writingDirection: getDirection(language),
  };
}

type OverhangStyle = Record<`${'padding' | 'margin'}${'Top' | 'Bottom' | 'Horizontal'}`, number>;

/**
 * Native text is clipped to its view. Padding extends the view around the ink, and an equal negative
 * margin keeps the layout unchanged.
 */
export function getOverhangStyle(
  font: FontOptions,
  systemFontScale: number,
): OverhangStyle | undefined {
  const { overhang } = TYPEFACES[font.language];
  if (!overhang) return undefined;
  const fontSize = getFontStyle(font).fontSize * Math.max(systemFontScale, 1);
  const top = Math.ceil(overhang.top * fontSize);
  const bottom = Math.ceil(overhang.bottom * fontSize);
  const side = Math.ceil(overhang.side * fontSize);
  return {
    paddingTop: top,
    marginTop: -top,
    paddingBottom: bottom,
    marginBottom: -bottom,
    paddingHorizontal: side,
    marginHorizontal: -side,
  };
}
