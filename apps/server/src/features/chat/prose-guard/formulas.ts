import { findSpans, maskSpans } from '@companion/text/spans';
import { compileAllLanguages } from './vocabulary';

/** Stands for the Prophet where only an honorific identifies him: "He (peace be upon him) said". */
export const PROPHET_MARKER = 'ﷺ';

/** Includes the commas or brackets that enclose the phrase. */
function compileAside(phrase: string): RegExp {
  return new RegExp(`[,،]\\s*${phrase}\\s*[,،]|\\(\\s*${phrase}\\s*\\)|${phrase}`, 'g');
}

const FORMULA_PATTERN = compileAside(
  compileAllLanguages(({ formulas, honorifics }) => [...formulas, ...honorifics]),
);
const HONORIFIC_PATTERN = compileAside(compileAllLanguages(({ honorifics }) => honorifics));

const NAME = compileAllLanguages(({ sources, otherProphets }) => [
  ...sources.hadith,
  ...otherProphets,
]);
const FINAL_NAME_PATTERN = new RegExp(`${NAME}(?:\\s+\\S+){0,2}\\s*$`);

export function maskFormulas(foldedText: string): string {
  return maskSpans(foldedText, findSpans(foldedText, FORMULA_PATTERN));
}

/** Masks every formula, and leaves PROPHET_MARKER for each honorific that follows no name. */
export function replaceFormulas(foldedText: string): string {
  const markerSpans = findSpans(foldedText, HONORIFIC_PATTERN)
    .filter(({ start }) => !FINAL_NAME_PATTERN.test(foldedText.slice(0, start)))
    .map(({ end }) => ({ start: end - 1, end }));
  return maskSpans(maskFormulas(foldedText), markerSpans, PROPHET_MARKER);
}
