import type { HadithGrade } from '@companion/contracts/evidence';
import {
  NARRATION_LETTERS,
  parseHadithRef,
  type HadithCollection,
} from '@companion/scripture/source-ref';
import { z } from 'zod';
import { readCorpusFile } from './corpus-files';

/** The language code in the name of a collection's file. */
export type Edition = 'ara' | 'eng' | 'urd' | 'ben';

export interface EditionEntry {
  ref: string;
  rowNumber: number;
  text: string;
  grades: HadithGrade[];
  bookTitle: string;
}

const rowSchema = z.object({
  hadithnumber: z.number(),
  arabicnumber: z.union([z.string(), z.number()]).nullish(),
  text: z.string().trim(),
  grades: z.array(z.object({ name: z.string(), grade: z.string() })),
  reference: z.object({ book: z.number() }),
});
type Row = z.infer<typeof rowSchema>;

const editionSchema = z.object({
  metadata: z.object({ sections: z.record(z.string(), z.string()) }),
  hadiths: z.array(rowSchema),
});

/**
 * In every edition of Muslim but the Urdu, each of these rows holds the text that belongs to the
 * previous row's number. The first is a further chain for 2652, and has no number of its own.
 */
const FIRST_SHIFTED_ROW = 6748;
const LAST_SHIFTED_ROW = 6773;

export function getEditionFile(edition: Edition, collection: HadithCollection): string {
  return `hadith/${edition}-${collection}.min.json`;
}

function renumberShiftedRows(rows: Row[]): Row[] {
  const numbersByRow = new Map(rows.map((row) => [row.hadithnumber, row.arabicnumber]));
  return rows
    .filter((row) => row.hadithnumber !== FIRST_SHIFTED_ROW)
    .map((row) =>
      row.hadithnumber > FIRST_SHIFTED_ROW && row.hadithnumber <= LAST_SHIFTED_ROW
        ? { ...row, arabicnumber: numbersByRow.get(row.hadithnumber - 1) }
        : row,
    );
}

/** Muslim's standard number is `arabicnumber`, where "376.03" means 376c. */
function getStandardNumber(collection: HadithCollection, row: Row): string {
  if (collection !== 'muslim') return String(row.hadithnumber);
  const [number, narrationNumber] = String(row.arabicnumber ?? '').split('.');
  return `${number}${NARRATION_LETTERS[Number(narrationNumber) - 1] ?? ''}`;
}

/** Skips rows without text or a citable number; an inserted row, as 402.2, has none. */
export function readEdition(
  corpusDirectory: string,
  edition: Edition,
  collection: HadithCollection,
): EditionEntry[] {
  const file = getEditionFile(edition, collection);
  const { metadata, hadiths } = readCorpusFile(corpusDirectory, file, editionSchema);
  const rows =
    collection === 'muslim' && edition !== 'urd' ? renumberShiftedRows(hadiths) : hadiths;
  return rows
    .map((row) => ({
      ref: `${collection}:${getStandardNumber(collection, row)}`,
      rowNumber: row.hadithnumber,
      text: row.text,
      grades: row.grades.map(({ name, grade }) => ({ grader: name, grade })),
      bookTitle: metadata.sections[row.reference.book] ?? '',
    }))
    .filter(({ ref, text }) => text !== '' && parseHadithRef(ref));
}
