import { foldText } from '@companion/text/fold-text';

/** What the cities of one part of a country have in common. */
export interface CityArea {
  /** The state or province; empty for most countries. */
  region: string;
  /** The postal abbreviation of a US state; otherwise empty. */
  regionCode: string;
  /** Empty for Jerusalem. */
  countryCode: string;
  timeZone: string;
}

/**
 * The generated city list, largest city first. It is stored by column, because Hermes compiles
 * each array literal to its own instructions.
 */
export interface CityTable {
  names: string[];
  /** In degrees times COORDINATE_SCALE, as are `longitudes`. */
  latitudes: number[];
  longitudes: number[];
  populationsInThousands: number[];
  /** Indexes into `areas`. */
  areaIndexes: number[];
  areas: CityArea[];
}

/** Hundredths of a degree locate a city centre within 800 m, or 2 seconds of solar time. */
export const COORDINATE_SCALE = 100;

/**
 * The search keys that share a first letter. Each field has "<key>\t<row index>" between newlines, in
 * row order, so a substring search finds the largest matching cities first.
 */
export interface NameIndex {
  primaryNames: string;
  alternateNames: string;
}

/** Keeps only letters, without case, diacritics or the differences of Arabic and Urdu keyboards. */
export function toCitySearchKey(name: string): string {
  return foldText(name).replace(/[^\p{Ll}\p{Lo}\u09be-\u09cc]/gu, ''); // The range holds the Bengali vowel signs.
}
