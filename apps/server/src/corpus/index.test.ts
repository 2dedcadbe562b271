import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeHadithCollection,
} from '../../dev/harness/synthetic-corpus';
import { listMissingCorpusFiles } from '.';

describe('listMissingCorpusFiles', () => {
  it('lists six translations and both editions of seven collections for an empty directory', () => {
    expect(listMissingCorpusFiles(createTemporaryDirectory())).toHaveLength(6 + 2 * 7);
  });

  it('omits the files that exist', () => {
    const corpusDirectory = createTemporaryDirectory();
    writeHadithCollection(corpusDirectory, 'malik', []);

    expect(
      listMissingCorpusFiles(corpusDirectory).filter((file) => file.includes('malik')),
    ).toEqual([]);
  });
});
