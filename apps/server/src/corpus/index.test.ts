import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeHadithCollection,
} from '../../dev/harness/synthetic-corpus';
import { listMissingCorpusFiles } from '.';

describe('listMissingCorpusFiles', () => {
  it.each([
    ['quranenc/', 6],
    ['hadith/', 2 * 7 + 2 * 2],
    ['hadeethenc/', 6],
    ['tafsir/', 2],
  ])('lists the files of %s for an empty directory', (prefix, expectedCount) => {
    const files = listMissingCorpusFiles(createTemporaryDirectory());

    expect(files.filter((file) => file.startsWith(prefix))).toHaveLength(expectedCount);
  });

  it('omits the files that exist', () => {
    const corpusDirectory = createTemporaryDirectory();
    writeHadithCollection(corpusDirectory, 'malik', []);

    expect(
      listMissingCorpusFiles(corpusDirectory).filter((file) => file.includes('malik')),
    ).toEqual([]);
  });
});
