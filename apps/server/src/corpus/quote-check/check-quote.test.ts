import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGES } from '@companion/contracts/language';
import type { MarkedText } from '@companion/contracts/quote-check';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { afterAll, describe, expect, it } from 'vitest';
import { writeEdition, writeHadithCollection } from '../../../dev/harness/synthetic-corpus';
import { createTestDatabase } from '../../../dev/harness/test-database';
import { prepareCorpus } from '..';

const VERSE = getQuranEvidence('quran:2:153', 'en');
const TYPED_VERSE = normalizeArabic(getImlaiVerses(2)[152] ?? '');
const ALTERED_VERSE = TYPED_VERSE.replace(' و', ' ف');
const ARABIC_TEXT = 'هذا نص مصطنع لا يصلح إلا لاختبار البرنامج';
const ENGLISH_TEXT = 'The amber teapot must not stand (for long) beside the violet bicycle';
const URDU_TEXT = 'یہ عبارت صرف آزمائش کے لیے لکھی گئی ہے';
const WEAK_TEXT = 'Purple giraffes polish seventeen copper telescopes';
const WEAK_VARIANT = 'The amber teapot must not stand beside the silver bicycle';
const UNGRADED_TEXT = 'Marble penguins juggle forty velvet umbrellas';

const corpusDirectory = mkdtempSync(path.join(tmpdir(), 'companion-corpus-'));
writeHadithCollection(corpusDirectory, 'bukhari', [
  { hadithnumber: 9001, text: ENGLISH_TEXT, arabicText: ARABIC_TEXT },
  { hadithnumber: 9002, arabicText: ALTERED_VERSE },
]);
writeEdition(corpusDirectory, 'urd', 'bukhari', [{ hadithnumber: 9001, text: URDU_TEXT }]);
writeHadithCollection(corpusDirectory, 'tirmidhi', [
  { hadithnumber: 9003, text: WEAK_TEXT, arabicText: ARABIC_TEXT, grades: ['Daif'] },
  { hadithnumber: 9004, text: UNGRADED_TEXT },
  { hadithnumber: 9005, text: WEAK_VARIANT, grades: ['Daif'] },
]);
const { database, close } = await createTestDatabase();
const corpus = await prepareCorpus(database, corpusDirectory);

afterAll(async () => {
  await close();
  rmSync(corpusDirectory, { recursive: true });
});

async function checkQuote(text: string) {
  return (await corpus.checkQuote({ text, language: 'en' })).results;
}

function describeResult(status: string, ref: string) {
  return { status, source: { evidence: { ref } } };
}

function listDifferentWords(runs: MarkedText) {
  return runs.filter(({ isDifferent }) => isDifferent).map(({ text }) => text);
}

describe('a verse', () => {
  it.each([
    ['in Uthmani script', VERSE.arabicText],
    ['as people type it', TYPED_VERSE],
    ['after the basmala', `${getQuranEvidence('quran:1:1', 'en').arabicText} ${TYPED_VERSE}`],
    ['with an introduction and a citation', `قال تعالى: ﴿${TYPED_VERSE}﴾ [البقرة: 153]`],
    ['in English with a citation', `${VERSE.text} (Quran 2:153)`],
  ])('is found %s', async (_, text) => {
    expect(await checkQuote(text)).toMatchObject([describeResult('found', VERSE.ref)]);
  });

  it.each(LANGUAGES)('is found in its published %s translation', async (language) => {
    const evidence = getQuranEvidence('quran:2:152-153', language);

    expect(await checkQuote(evidence.text)).toMatchObject([
      { status: 'found', source: { evidence } },
    ]);
  });

  it.each([
    ['a changed conjunction that a hadith also has', ALTERED_VERSE],
    ['a changed vowel', VERSE.arabicText.replace(/\u064e$/, '\u064f')],
    ['an added negation', TYPED_VERSE.replace(' مع ', ' ليس مع ')],
    ['an ellipsis in place of a word', TYPED_VERSE.replace(' مع ', ' … ')],
    ['a changed word on a line of its own', TYPED_VERSE.replace(/\S+$/, '\nالنائمين')],
    ['a changed word outside quotation marks', ALTERED_VERSE.replace(/(?:\S+ ){3}\S+$/, '«$&»')],
    ['another word before its quoted remainder', TYPED_VERSE.replace(/^\S+ (.+)/, 'نادى «$1»')],
    ['a negation added to its translation', VERSE.text.replace(' is ', ' is never ')],
  ])('is only close with %s', async (_, text) => {
    expect(await checkQuote(text)).toMatchObject([describeResult('close', VERSE.ref)]);
  });
});

describe('a hadith', () => {
  it.each([
    ['in Arabic, although a weak report has the same words', ARABIC_TEXT],
    ['in Urdu', URDU_TEXT],
    ['without the insertions of its translator', ENGLISH_TEXT.replace('(for long) ', '')],
    ['in capitals with emoji', `🌙 *${ENGLISH_TEXT.toUpperCase()}* 🌙`],
    ['after an introduction', `Narrated Anas: The Prophet ﷺ said: ${ENGLISH_TEXT}`],
    ['in a forwarded message', `The Prophet said, "${ENGLISH_TEXT}" (Bukhari)\nPlease share`],
  ])('is found %s', async (_, text) => {
    expect(await checkQuote(text)).toMatchObject([describeResult('found', 'bukhari:9001')]);
  });

  it.each([
    ['quotation', ['scarlet']],
    ['source', ['not', 'violet']],
  ] as const)('has the differing words of its %s marked', async (side, expectedWords) => {
    const [result] = await checkQuote('The amber teapot must stand beside the scarlet bicycle');

    const runs = result?.status === 'close' ? result.comparison[side] : [];
    expect(listDifferentWords(runs)).toEqual(expectedWords);
  });
});

describe('a report that is not admitted', () => {
  it('is weak, with its graders', async () => {
    expect(await checkQuote(WEAK_TEXT)).toMatchObject([
      { status: 'weak', ref: 'tirmidhi:9003', grades: [{ grader: 'Grader 1', grade: 'Daif' }] },
    ]);
  });

  it('is not called weak when nobody graded it', async () => {
    expect(await checkQuote(UNGRADED_TEXT)).toMatchObject([{ status: 'ungraded' }]);
  });

  it('comes with an admitted hadith of similar wording', async () => {
    expect(await checkQuote(WEAK_VARIANT)).toMatchObject([
      { status: 'weak', similarHadith: { ref: 'bukhari:9001' } },
    ]);
  });

  it('verifies no quotation elsewhere', () => {
    expect(corpus.verifyQuotation({ text: WEAK_TEXT }).isVerified).toBe(false);
  });
});

it('gives each quotation of a message its own result', async () => {
  const results = await checkQuote(`${TYPED_VERSE}\nForward this to ten friends tonight`);

  expect(results.map(({ status }) => status)).toEqual(['found', 'not_found']);
});

it.each(['Seek knowledge even in China', 'اطلبوا العلم ولو بالصين'])(
  'links "%s" to its topic',
  async (text) => {
    expect(await checkQuote(text)).toEqual([
      { status: 'not_found', text, topicId: 'sayings-knowledge-in-china' },
    ]);
  },
);

it.each(['amber teapot', '🌙', ' ', 'hello الله'])('calls "%s" too short', async (text) => {
  expect(await checkQuote(text)).toMatchObject([{ status: 'too_short' }]);
});
