import { LANGUAGES } from '@companion/contracts/language';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeHadithCollection,
} from '../../../dev/harness/synthetic-corpus';
import { createTestDatabase, EMPTY_CORPUS_DIRECTORY } from '../../../dev/harness/test-database';
import { findHadith, searchHadith } from '../search/hadith-search';
import { importCorpus } from './import-corpus';

let database;
let closeDatabase;

beforeAll(async () => {
  ({ database, close: closeDatabase } = await createTestDatabase());
  await importCorpus(database, EMPTY_CORPUS_DIRECTORY);
});
afterAll(() => closeDatabase());

function createCorpus(entries, collection = 'bukhari') {
  const corpusDirectory = createTemporaryDirectory();
  writeHadithCollection(corpusDirectory, collection, entries);
  return corpusDirectory;
}

async function findRefs(...refs) {
  return (await findHadith(database, refs)).map(({ ref }) => ref);
}

/** `xmin` is the ID of the transaction that wrote a row. */
async function listRowVersions() {
  const { rows } = await sql`
    SELECT xmin::text FROM verses UNION SELECT xmin::text FROM hadith
    UNION SELECT xmin::text FROM postings ORDER BY 1
  `.execute(database);
  return rows;
}

describe('importCorpus', () => {
  it('imports 6,236 verses in Arabic and six languages without corpus files', async () => {
    const { rows } = await sql`
      SELECT count(*)::int FROM verses WHERE arabic_text <> '' AND translations ?& ${LANGUAGES}
    `.execute(database);

    expect(rows).toEqual([{ count: 6236 }]);
  });

  it('writes no row when the inputs are unchanged', async () => {
    const corpusDirectory = createCorpus([{ hadithnumber: 1 }]);
    await importCorpus(database, corpusDirectory);
    const rowVersions = await listRowVersions();

    await importCorpus(database, corpusDirectory);

    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it('replaces the rows when a file changes', async () => {
    await importCorpus(database, createCorpus([{ hadithnumber: 1 }]));

    await importCorpus(database, createCorpus([{ hadithnumber: 2 }]));

    expect(await findRefs('bukhari:1', 'bukhari:2')).toEqual(['bukhari:2']);
  });

  it('succeeds for two replicas that start together', async () => {
    const corpusDirectory = createCorpus([{ hadithnumber: 3 }]);

    await Promise.all([
      importCorpus(database, corpusDirectory),
      importCorpus(database, corpusDirectory),
    ]);

    expect(await findRefs('bukhari:3')).toEqual(['bukhari:3']);
  });

  it('keeps the previous rows when an import fails', async () => {
    await importCorpus(database, createCorpus([{ hadithnumber: 4 }]));
    const invalidCorpus = createCorpus([{ hadithnumber: 5 }, { hadithnumber: 5 }]);

    await expect(importCorpus(database, invalidCorpus)).rejects.toThrow('duplicate key');

    expect(await findRefs('bukhari:4', 'bukhari:5')).toEqual(['bukhari:4']);
  });

  it('indexes the imported text', async () => {
    await importCorpus(
      database,
      createCorpus([{ hadithnumber: 1 }, { hadithnumber: 2, text: 'Synthetic row on keyboards' }]),
    );

    const scores = await searchHadith(database, new Map([['keyboard', 1]]));

    expect([...scores.keys()]).toEqual(['bukhari:2']);
  });
});

describe('findHadith', () => {
  const entries = [
    { hadithnumber: 1, arabicnumber: '7.01' },
    { hadithnumber: 2, arabicnumber: '7.02' },
    { hadithnumber: 3, arabicnumber: '9' },
  ];

  it('resolves a number of Muslim without a letter to its first narration', async () => {
    await importCorpus(database, createCorpus(entries, 'muslim'));

    expect(await findRefs('muslim:7')).toEqual(['muslim:7a']);
  });

  it('never resolves a missing number or letter to a neighbour', async () => {
    await importCorpus(database, createCorpus(entries, 'muslim'));

    expect(await findRefs('muslim:8', 'muslim:7c')).toEqual([]);
  });
});
