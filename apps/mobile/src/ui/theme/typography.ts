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

interface Typeface {
  families: Record<FontWeight, string>;
  sizeScale: number;
  /** The smallest ratio of line height to font size that clips no mark of the script. */
  lineHeightRatio: number;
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
  },
  ar: {
    families: {
      regular: 'AmiriQuran_400Regular',
      medium: 'AmiriQuran_400Regular',
      bold: 'AmiriQuran_400Regular',
    },
    sizeScale: 1.25,
    lineHeightRatio: 2.25,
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
