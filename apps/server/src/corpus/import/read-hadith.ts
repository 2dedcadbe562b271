import type { HadithEvidence } from '@companion/contracts/evidence';
import { gradeHadith } from '@companion/scripture/hadith-grading';
import {
  getHadithSummaryEvidence,
  listSummarizedRefs,
} from '@companion/scripture/hadith-summaries';
import {
  HADITH_COLLECTIONS,
  parseHadithRef,
  type HadithCollection,
} from '@companion/scripture/source-ref';
import { listMissingFiles } from './corpus-files';
import { isCrossReference } from './cross-references';
import { identifySpeaker } from './identify-speaker';
import { getEditionFile, readEdition } from './read-edition';
import { findInlineGrade, repairEnglish } from './repair-english';

/** A hadith as its collection has it, before the admission rule. */
export interface HadithRow extends Pick<HadithEvidence, 'ref' | 'text' | 'arabicText' | 'grades'> {
  collection: HadithCollection;
  bookTitle: string;
  /** A grade without a grader, which was removed from `text`. */
  inlineGrade?: string;
}

export interface AdmittedHadith extends Pick<HadithRow, 'bookTitle' | 'inlineGrade'> {
  evidence: HadithEvidence;
}

/**
 * Our summary replaces an English text that changes the ruling or the speaker. In abudawud:2380 it
 * has "atonement" for making up the day, in bukhari:5291 "put in prison" for being made to decide,
 * and in abudawud:3951 Umar for al-Hasan.
 */
const MISTRANSLATED_REFS = ['abudawud:2380', 'abudawud:3951', 'bukhari:5291'];

export function getHadithFiles(collection: HadithCollection): [english: string, arabic: string] {
  return [getEditionFile('eng', collection), getEditionFile('ara', collection)];
}

/** U+FFFD stands for a letter or vowel that the corpus lost. It is marked, never guessed. */
function markLostCharacters(arabicText: string): string {
  return arabicText.replace(/\ufffd+/g, '[…]');
}

/** Every row that has an English text, weak ones included. */
export function readHadithRows(corpusDirectory: string, collection: HadithCollection): HadithRow[] {
  const arabicTexts = new Map(
    readEdition(corpusDirectory, 'ara', collection).map(({ rowNumber, text }) => [rowNumber, text]),
  );
  return readEdition(corpusDirectory, 'eng', collection).map(({ rowNumber, text, ...entry }) => ({
    ...entry,
    collection,
    text: repairEnglish(text),
    arabicText: markLostCharacters(arabicTexts.get(rowNumber) ?? ''),
    inlineGrade: findInlineGrade(text),
  }));
}

function getEnglishText({ ref, text }: HadithRow): Pick<HadithEvidence, 'text' | 'isSummary'> {
  const summary = MISTRANSLATED_REFS.includes(ref) ? getHadithSummaryEvidence(ref) : undefined;
  return { text: summary?.text ?? text, isSummary: summary !== undefined };
}

function admitHadith(row: HadithRow): AdmittedHadith[] {
  const grading = gradeHadith(row.collection, row.grades);
  if (!grading || isCrossReference(row.text)) return [];

  const { ref, arabicText, bookTitle, inlineGrade } = row;
  const attribution = grading.isSpeakerCertain ? grading : identifySpeaker(row);
  const evidence = { ref, arabicText, ...getEnglishText(row), ...grading, ...attribution };
  return [{ evidence, bookTitle, inlineGrade }];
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
