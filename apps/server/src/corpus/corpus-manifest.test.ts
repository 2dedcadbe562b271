import { expect, it } from 'vitest';
import { createTemporaryDirectory, writeCorpusFile } from '../../dev/harness/synthetic-corpus';
import { assertFilesUnmodified, SERVED_ENTRIES } from './corpus-manifest';

it('accepts a directory without corpus files', () => {
  expect(() => assertFilesUnmodified(SERVED_ENTRIES, createTemporaryDirectory())).not.toThrow();
});

it('names an edited file', () => {
  const corpusDirectory = createTemporaryDirectory();
  writeCorpusFile(corpusDirectory, 'hadith/eng-bukhari.min.json', '{"hadiths":[]}');

  expect(() => assertFilesUnmodified(SERVED_ENTRIES, corpusDirectory)).toThrow(
    'wrong SHA-256 checksum: hadith/eng-bukhari.min.json',
  );
});
