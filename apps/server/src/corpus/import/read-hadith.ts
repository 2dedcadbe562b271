import type { HadithEvidence } from '@companion/contracts/evidence';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { gradeHadith } from '@companion/scripture/hadith-grading';
import {
  getHadithSummaryEvidence,
  listSummarizedRefs,
} from '@companion/scripture/hadith-summaries';
import {
  NARRATION_LETTERS,
  HADITH_COLLECTIONS,
  parseHadithRef,
  type HadithCollection,
} from '@companion/scripture/source-ref';
import { z } from 'zod';
import { listMissingFiles, readCorpusFile } from './corpus-files';

/** A hadith as its collection has it, before the admission rule. */
export interface HadithRow extends Pick<HadithEvidence, 'ref' | 'text' | 'arabicText' | 'grades'> {
  collection: HadithCollection;
  bookTitle: string;
}

export interface AdmittedHadith {
  evidence: HadithEvidence;
  bookTitle: string;
}

const entrySchema = z.object({
  hadithnumber: z.number(),
  arabicnumber: z.union([z.string(), z.number()]).nullish(),
  text: z.string().trim(),
  grades: z.array(z.object({ name: z.string(), grade: z.string() })),
  reference: z.object({ book: z.number() }),
});

const editionSchema = z.object({
  metadata: z.object({ sections: z.record(z.string(), z.string()) }),
  hadiths: z.array(entrySchema),
});

export function getHadithFiles(collection: HadithCollection): [english: string, arabic: string] {
  return [`hadith/eng-${collection}.min.json`, `hadith/ara-${collection}.min.json`];
}

/** Muslim's standard number is `arabicnumber`, where "376.03" means 376c. */
function getStandardNumber(
  collection: HadithCollection,
  entry: z.infer<typeof entrySchema>,
): string {
  if (collection !== 'muslim') return String(entry.hadithnumber);
  const [number, narrationNumber] = String(entry.arabicnumber ?? '').split('.');
  return `${number}${NARRATION_LETTERS[Number(narrationNumber) - 1] ?? ''}`;
}

/** Skips entries without English text or a citable number; an inserted entry, as 402.2, has none. */
export function readHadithRows(corpusDirectory: string, collection: HadithCollection): HadithRow[] {
  const [englishFile, arabicFile] = getHadithFiles(collection);
  const english = readCorpusFile(corpusDirectory, englishFile, editionSchema);
  const arabic = readCorpusFile(corpusDirectory, arabicFile, editionSchema);
  const arabicTexts = new Map(arabic.hadiths.map(({ hadithnumber, text }) => [hadithnumber, text]));

  return english.hadiths
    .map((entry) => ({
      ref: `${collection}:${getStandardNumber(collection, entry)}`,
      collection,
      text: entry.text,
      arabicText: arabicTexts.get(entry.hadithnumber) ?? '',
      grades: entry.grades.map(({ name, grade }) => ({ grader: name, grade })),
      bookTitle: english.metadata.sections[entry.reference.book] ?? '',
    }))
    .filter(({ ref, text }) => text !== '' && parseHadithRef(ref));
}

const ARABIC_PROPHET_PATTERN = /صلي الله|النبي|رسول الله|نبي الله|رفعه|يبلغ به|روايه/;
const ENGLISH_PROPHET_PATTERN = /prophet|messenger|apostle|ﷺ/i;
/** Such an entry only gives another chain for the previous hadith, whose speaker it does not name. */
const CROSS_REFERENCE_PATTERN = /hadith|chain|narration|transmit|same|similar|as above/i;

/** Bukhari and Muslim have no grades to mark a companion's words, so the speaker is read from the text. */
function isNarratorReport({ grades, text, arabicText }: HadithRow): boolean {
  return (
    grades.length === 0 &&
    !ENGLISH_PROPHET_PATTERN.test(text) &&
    !CROSS_REFERENCE_PATTERN.test(text) &&
    !ARABIC_PROPHET_PATTERN.test(normalizeArabic(arabicText))
  );
}

/**
 * Our summary replaces an English text that changes the ruling. In abudawud:2380 it has "atonement"
 * where the Arabic has qada, making up the day.
 */
const MISTRANSLATED_REFS = ['abudawud:2380'];

function getEnglishText({ ref, text }: HadithRow): Pick<HadithEvidence, 'text' | 'isSummary'> {
  const summary = MISTRANSLATED_REFS.includes(ref) ? getHadithSummaryEvidence(ref) : undefined;
  return { text: summary?.text ?? text, isSummary: summary !== undefined };
}

function admitHadith(row: HadithRow): AdmittedHadith[] {
  const grading = gradeHadith(row.collection, row.grades);
  if (!grading) return [];

  const { ref, arabicText, bookTitle } = row;
  const speaker = isNarratorReport(row) ? 'companionOrSuccessor' : grading.speaker;
  return [
    { evidence: { ref, arabicText, ...getEnglishText(row), ...grading, speaker }, bookTitle },
  ];
}

function listSummaries(collection: HadithCollection): AdmittedHadith[] {
  return listSummarizedRefs()
    .filter((ref) => parseHadithRef(ref)?.collection === collection)
    .flatMap((ref) => getHadithSummaryEvidence(ref) ?? [])
    .map((evidence) => ({ evidence, bookTitle: '' }));
}

/** A collection whose files are missing is represented by our summaries of it. */
export function readAdmittedHadith(corpusDirectory: string): AdmittedHadith[] {
  return HADITH_COLLECTIONS.flatMap((collection) =>
    listMissingFiles(corpusDirectory, getHadithFiles(collection)).length > 0
      ? listSummaries(collection)
      : readHadithRows(corpusDirectory, collection).flatMap(admitHadith),
  );
}
