import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { HadithCollection } from '@companion/scripture/source-ref';
import { onTestFinished } from 'vitest';
import { getHadithFiles } from '../../src/corpus/import/read-hadith';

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

export function writeCorpusFile(corpusDirectory: string, file: string, content: string): void {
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

/** The Arabic edition is in reverse order, so that a join by position fails. */
export function writeHadithCollection(
  corpusDirectory: string,
  collection: HadithCollection,
  entries: SyntheticHadith[],
): void {
  const [englishFile, arabicFile] = getHadithFiles(collection);
  const arabicEntries = entries.map((entry) => ({
    ...entry,
    text: entry.arabicText ?? `نص تجريبي ${entry.hadithnumber}`,
  }));
  writeCorpusFile(corpusDirectory, englishFile, formatEdition(entries));
  writeCorpusFile(corpusDirectory, arabicFile, formatEdition(arabicEntries.reverse()));
}
