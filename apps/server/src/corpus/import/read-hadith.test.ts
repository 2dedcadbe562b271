import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeCorpusFile,
  writeHadithCollection,
} from '../../../dev/harness/synthetic-corpus';
import { readAdmittedHadith } from './read-hadith';

function readCollection(collection, entries) {
  const corpusDirectory = createTemporaryDirectory();
  writeHadithCollection(corpusDirectory, collection, entries);
  return readAdmittedHadith(corpusDirectory)
    .map(({ evidence }) => evidence)
    .filter(({ ref }) => ref.startsWith(`${collection}:`));
}

function readRefs(collection, entries) {
  return readCollection(collection, entries).map(({ ref }) => ref);
}

describe('readAdmittedHadith', () => {
  it('joins the Arabic and English editions on hadithnumber', () => {
    const hadith = readCollection('bukhari', [{ hadithnumber: 1 }, { hadithnumber: 2 }]);

    expect(hadith).toMatchObject([
      { ref: 'bukhari:1', text: 'Synthetic row 1', arabicText: 'نص تجريبي 1', isSummary: false },
      { ref: 'bukhari:2', text: 'Synthetic row 2', arabicText: 'نص تجريبي 2', isSummary: false },
    ]);
  });

  it.each([
    ['223', ['muslim:223']],
    ['376.03', ['muslim:376c']],
    ['376.10', ['muslim:376j']],
    [undefined, []],
  ])('gives a row of Muslim with arabicnumber %s the refs %j', (arabicnumber, expectedRefs) => {
    expect(readRefs('muslim', [{ hadithnumber: 9, arabicnumber }])).toEqual(expectedRefs);
  });

  it.each([
    ['empty text', { hadithnumber: 1, text: ' ' }],
    ['a fractional number', { hadithnumber: 1.2 }],
  ])('skips a row with %s', (_, entry) => {
    expect(readRefs('bukhari', [entry])).toEqual([]);
  });

  it('omits weak and ungraded rows', () => {
    const refs = readRefs('tirmidhi', [
      { hadithnumber: 1, grades: ['Daif'] },
      { hadithnumber: 2, grades: ['Hasan'] },
      { hadithnumber: 3 },
    ]);

    expect(refs).toEqual(['tirmidhi:2']);
  });

  it('keeps each grade with its grader', () => {
    const [hadith] = readCollection('nasai', [{ hadithnumber: 1, grades: ['Sahih', 'Daif'] }]);

    expect(hadith.grades).toEqual([
      { grader: 'Grader 1', grade: 'Sahih' },
      { grader: 'Grader 2', grade: 'Daif' },
    ]);
  });

  it('gives each shifted row of Muslim the number of the row before it', () => {
    const hadith = readCollection('muslim', [
      { hadithnumber: 6748, arabicnumber: '2653.01' },
      { hadithnumber: 6749, arabicnumber: '2653.02' },
      { hadithnumber: 6774, arabicnumber: '2664' },
    ]);

    expect(hadith).toMatchObject([
      { ref: 'muslim:2653a', text: 'Synthetic row 6749', arabicText: 'نص تجريبي 6749' },
      { ref: 'muslim:2664', text: 'Synthetic row 6774' },
    ]);
  });

  it.each([
    ['A synthetic row by A b. B has the same chain of transmitters', []],
    ['Narrated A: synthetic row as above', []],
    ['A synthetic row with the same chain adds a clause', ['bukhari:1']],
    ['Narrated A: Synthetic row. It has another chain', ['bukhari:1']],
  ])('for the text "%s" admits %j', (text, expectedRefs) => {
    expect(readRefs('bukhari', [{ hadithnumber: 1, text }])).toEqual(expectedRefs);
  });

  it('marks a character that the Arabic has lost', () => {
    const [hadith] = readCollection('bukhari', [
      { hadithnumber: 1, arabicText: 'نص \ufffd\ufffdجريبي' },
    ]);

    expect(hadith.arabicText).toBe('نص […]جريبي');
  });

  it('reads the speaker from the text when no grader marks one', () => {
    const [hadith] = readCollection('nasai', [{ hadithnumber: 1, grades: ['Isnaad Sahih'] }]);

    expect(hadith).toMatchObject({ speaker: 'companionOrSuccessor', isSpeakerCertain: true });
  });

  it('replaces a known mistranslation with the summary', () => {
    const [hadith] = readCollection('abudawud', [{ hadithnumber: 2380, grades: ['Sahih'] }]);

    expect(hadith).toMatchObject({
      text: getHadithSummary('abudawud:2380').summary.en,
      isSummary: true,
      arabicText: 'نص تجريبي 2380',
    });
  });

  it('falls back to the summaries without corpus files', () => {
    const hadith = readAdmittedHadith(createTemporaryDirectory());

    expect(new Set(hadith.map(({ evidence }) => evidence.isSummary))).toEqual(new Set([true]));
  });

  it('names a corrupt file and the command that restores it', () => {
    const corpusDirectory = createTemporaryDirectory();
    writeHadithCollection(corpusDirectory, 'malik', []);
    writeCorpusFile(corpusDirectory, 'hadith/ara-malik.min.json', '{"hadiths": [');

    expect(() => readAdmittedHadith(corpusDirectory)).toThrow(/ara-malik.*npm run corpus:download/);
  });
});
