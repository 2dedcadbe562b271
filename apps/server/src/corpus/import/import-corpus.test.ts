import { LANGUAGES } from '@companion/contracts/language';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeEdition,
  writeHadithCollection,
} from '../../../dev/harness/synthetic-corpus';
import { createTestDatabase, EMPTY_CORPUS_DIRECTORY } from '../../../dev/harness/test-database';
import { findHadith, searchHadith } from '../search/hadith-search';
import { createVerseNotesReader } from '../verse-notes';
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
  return (await findHadith(database, refs, 'en')).map(({ ref }) => ref);
}

function createBengaliCorpus() {
  const corpusDirectory = createCorpus([{ hadithnumber: 9001 }]);
  writeEdition(corpusDirectory, 'ben', 'bukhari', [{ hadithnumber: 9001, text: 'একটি টমটম' }]);
  return corpusDirectory;
}

async function searchRefs(indexName, term) {
  const query = { indexName, termWeights: new Map([[term, 1]]), weight: 1 };
  return [...(await searchHadith(database, [query])).keys()];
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

    expect(await searchRefs('hadith', 'keyboard')).toEqual(['bukhari:2']);
  });

  it('indexes a translation in its own language', async () => {
    await importCorpus(database, createBengaliCorpus());

    expect(await searchRefs('hadith-bn', 'টমটম')).toEqual(['bukhari:9001']);
  });

  it('reports conflicting grades', async () => {
    const entries = [
      { hadithnumber: 1, grades: ['Sahih'], text: 'Synthetic row. (Daif)' },
      { hadithnumber: 2, grades: ['Sahih'], text: 'Synthetic row. (Sahih)' },
    ];

    const gradeConflicts = await importCorpus(database, createCorpus(entries, 'nasai'));

    expect(gradeConflicts.inlineConflictRefs).toEqual(['nasai:1']);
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

  it.each([
    ['bn', 'একটি টমটম'],
    ['fr', undefined],
  ])('in %s returns the translation %s', async (language, expectedText) => {
    await importCorpus(database, createBengaliCorpus());

    const [hadith] = await findHadith(database, ['bukhari:9001'], language);

    expect(hadith.translation?.text).toBe(expectedText);
  });
});

describe('createVerseNotesReader', () => {
  it('returns the tafsir of the group that holds a verse', async () => {
    await database
      .insertInto('tafsir')
      .values([
        { surah_number: 2, first_verse: 1, last_verse: 3, text: 'First comment' },
        { surah_number: 2, first_verse: 4, last_verse: 4, text: 'Second comment' },
      ])
      .execute();

    const notes = await createVerseNotesReader(database, EMPTY_CORPUS_DIRECTORY)('quran:2:2');

    expect(notes).toEqual(['Tafsir al-Mukhtasar on 2:1-3: First comment']);
  });
});
