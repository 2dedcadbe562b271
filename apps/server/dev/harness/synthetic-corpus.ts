import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Language } from '@companion/contracts/language';
import type { HadithCollection } from '@companion/scripture/source-ref';
import { onTestFinished } from 'vitest';
import { getEditionFile, type Edition } from '../../src/corpus/import/read-edition';
import { HADEETHENC_FILES } from '../../src/corpus/import/read-hadeethenc';

interface SyntheticHadith {
  hadithnumber: number;
  arabicnumber?: string;
  text?: string;
  arabicText?: string;
  grades?: string[];
}

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'companion-corpus-'));
  onTestFinished(() => {
    rmSync(directory, { recursive: true });
  });
  return directory;
}

export function writeCorpusFile(
  corpusDirectory: string,
  file: string,
  content: string | Buffer,
): void {
  const filePath = path.join(corpusDirectory, file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function formatEdition(entries: SyntheticHadith[]): string {
  return JSON.stringify({
    metadata: { sections: { 1: 'Synthetic fixtures' } },
    hadiths: entries.map(({ hadithnumber, arabicnumber, text, grades = [] }) => ({
      hadithnumber,
      arabicnumber,
      text: text ?? `Synthetic row ${hadithnumber}`,
      grades: grades.map((grade, index) => ({ name: `Grader ${index + 1}`, grade })),
      reference: { book: 1 },
    })),
  });
}

export function writeEdition(
  corpusDirectory: string,
  edition: Edition,
  collection: HadithCollection,
  entries: SyntheticHadith[],
): void {
  writeCorpusFile(corpusDirectory, getEditionFile(edition, collection), formatEdition(entries));
}

/** Writes a file with one record. */
export function writeHadeethEnc(corpusDirectory: string, language: Language, id: number): void {
  const record = {
    id: String(id),
    title: 'Synthetic title',
    hadith_text: 'Synthetic translation',
    hadith_text_ar: 'لفظ تجريبي',
    explanation: 'Synthetic explanation',
    benefits: '',
  };
  const file = { version: '1.0.0', fields: Object.keys(record), rows: [Object.values(record)] };
  writeCorpusFile(corpusDirectory, HADEETHENC_FILES[language], gzipSync(JSON.stringify(file)));
}

/** The Arabic edition is in reverse order, so that a join by position fails. */
export function writeHadithCollection(
  corpusDirectory: string,
  collection: HadithCollection,
  entries: SyntheticHadith[],
): void {
  const arabicEntries = entries.map((entry) => ({
    ...entry,
    text: entry.arabicText ?? `نص تجريبي ${entry.hadithnumber}`,
  }));
  writeEdition(corpusDirectory, 'eng', collection, entries);
  writeEdition(corpusDirectory, 'ara', collection, arabicEntries.reverse());
}
