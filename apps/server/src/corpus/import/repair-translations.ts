import { convertLocalDigits } from '@companion/text/local-digits';
import type { EditionEntry } from './read-edition';

type Entry = Pick<EditionEntry, 'text' | 'rowNumber'>;

const MARKUP_PATTERN = /<[^<>]{1,60}>/g;
const URDU_FOOTNOTE_MARKER_PATTERN = / ?\p{Nd}+ ?؎/gu;

/** The numbers of the Adhunik Prakashani, Islamic Foundation and Islamic Centre editions. */
const EDITION_NUMBERS_PATTERN =
  / ?\(?(?:আধুনিক প্রকাশনী|ইসলাম\S* (?:ফাউন্ডেশন|সেন্টার)|আ\.প্র\.|ই\.ফা\.)[^()]*\)?/g;
/** A footnote marker or a list of parallel narrations. */
const BRACKETED_NUMBERS_PATTERN = / ?\[(?:\p{Nd}|দ্রষ্টব্য)[^[\]]{0,300}\]/gu;
/** A list of parallel narrations. Before the end of a text, "(১)" numbers an item. */
const TRAILING_NUMBERS_PATTERN = /(?:[([](?:\p{Nd}|মুসলিম \p{Nd})[^()[\]]*(?:[)\]][\s।]*)?){1,3}$/u;
const LEADING_NUMBERS_PATTERN = /^[\p{Nd}\s-]*\([\p{Nd}\s.…/]+\)\s*/u;
/** A book and chapter number, as in "৫৫/১৩." */
const CHAPTER_HEADING_PATTERN = /\p{Nd}\/\p{Nd}+\. /u;

export function repairUrdu({ text }: Entry): string {
  return text.replace(MARKUP_PATTERN, '').replace(URDU_FOOTNOTE_MARKER_PATTERN, '').trim();
}

/** After chapter headings, the hadith starts with its own number. */
function removeLeadingHeadings({ text, rowNumber }: Entry): string {
  const marker = new RegExp(`(?<![\\d/])${rowNumber}[.।] `).exec(convertLocalDigits(text));
  return marker ? text.slice(marker.index + marker[0].length) : text;
}

/** Returns '' when a chapter heading cannot be told apart from the hadith. */
export function repairBengali(entry: Entry): string {
  const text = removeLeadingHeadings(entry)
    .replace(LEADING_NUMBERS_PATTERN, '')
    .replace(EDITION_NUMBERS_PATTERN, '')
    .replace(BRACKETED_NUMBERS_PATTERN, '')
    .replace(TRAILING_NUMBERS_PATTERN, '')
    .trim();
  return CHAPTER_HEADING_PATTERN.test(text) ? '' : text;
}
