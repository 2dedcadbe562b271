import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Translation } from '@companion/contracts/vision';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { afterAll, expect, it } from 'vitest';
import { readEvents } from '../../../dev/harness/http-client';
import { respondWithCompletion } from '../../../dev/harness/mock-chat-completion';
import { startMockModelServer } from '../../../dev/harness/mock-model-server';
import { openSharedCorpus } from '../../../dev/harness/test-database';
import { startTestServer } from '../../../test/test-server';
import { createQuotationVerifier } from '../../corpus/quotations';
import { createVerseMatcher } from '../../corpus/verse-matching';

const VERSE = getQuranEvidence('quran:2:153', 'so');
const SECOND_VERSE = getQuranEvidence('quran:13:28', 'so');
const COMMENTARY = 'هذه فقرة تجريبية من نشرة المسجد';
const ADMITTED_TEXT = 'نص مصطنع لاختبار الرواية المقبولة';
const HADITH: HadithEvidence = {
  ref: 'bukhari:9001',
  arabicText: ADMITTED_TEXT,
  text: 'A synthetic row.',
  isSummary: false,
  grade: 'sahih',
  grades: [],
  isDisputed: false,
  speaker: 'prophet',
};
const HADITH_TEXTS = [
  {
    ref: HADITH.ref,
    arabicText: `${ADMITTED_TEXT} ${VERSE.arabicText}`,
    englishText: 'A synthetic row: do not enter the house.',
  },
];

const modelServer = await startMockModelServer();
const sharedCorpus = await openSharedCorpus();
const server = await startTestServer({
  environment: modelServer.getEnvironment('VISION'),
  corpus: {
    ...sharedCorpus.corpus,
    ...createQuotationVerifier(HADITH_TEXTS, createVerseMatcher()),
    getHadithEvidence: (ref) => Promise.resolve({ ...HADITH, ref }),
  },
});

afterAll(() => Promise.all([server.close(), modelServer.close(), sharedCorpus.close()]));

function createDraft(text: string, isHadith = false) {
  return { text, isHadith, translation: 'Draft translation' };
}

/** Each of `modelResults` answers one model call. */
async function requestTranslation(...modelResults: unknown[]) {
  modelServer.handle('/chat/completions', (request, response) =>
    respondWithCompletion({ refusal: null, result: modelResults.shift() })(request, response),
  );
  const body = { task: 'translate', language: 'so', imageBase64: getSamplePhoto('verse').base64 };
  const [event] = await readEvents(await server.post('/v1/vision', body));
  return event?.data as Translation;
}

it('replaces the machine translation of a verse with the published one', async () => {
  const { segments } = await requestTranslation([createDraft(VERSE.arabicText)]);

  expect(segments).toEqual([
    {
      kind: 'quran',
      sourceText: VERSE.arabicText,
      evidence: VERSE,
      otherRefs: [],
      isPartial: false,
      hasDifferentWording: false,
    },
  ]);
});

it('returns the two verses, hadith and commentary of a leaflet in reading order', async () => {
  const { segments } = await requestTranslation([
    createDraft(VERSE.arabicText),
    createDraft(ADMITTED_TEXT, true),
    createDraft(SECOND_VERSE.arabicText),
    createDraft(COMMENTARY),
  ]);

  expect(segments).toMatchObject([
    { kind: 'quran', evidence: VERSE },
    { kind: 'hadith', evidence: HADITH, machineTranslation: 'Draft translation' },
    { kind: 'quran', evidence: SECOND_VERSE },
    { kind: 'text', sourceText: COMMENTARY, machineTranslation: 'Draft translation' },
  ]);
});

it('joins a verse that the model split into two segments', async () => {
  const words = VERSE.arabicText.split(' ');
  const halves = [words.slice(0, 5), words.slice(5)].map((half) => createDraft(half.join(' ')));

  const { segments } = await requestTranslation(halves);

  expect(segments).toMatchObject([{ evidence: VERSE, isPartial: false }]);
});

it('translates commentary apart from the verse in its segment', async () => {
  const draft = createDraft(`${COMMENTARY} ﴿${VERSE.arabicText}﴾`);

  const { segments } = await requestTranslation([draft], ['Commentary only']);

  expect(segments).toMatchObject([
    { kind: 'text', sourceText: COMMENTARY, machineTranslation: 'Commentary only' },
    { kind: 'quran', evidence: VERSE },
  ]);
});

it('grades only the quoted words when a hadith shares a segment with commentary', async () => {
  const draft = createDraft(`«${ADMITTED_TEXT}» ${COMMENTARY}`, true);

  const { segments } = await requestTranslation([draft], ['Hadith only', 'Commentary only']);

  expect(segments).toMatchObject([
    { kind: 'hadith', machineTranslation: 'Hadith only' },
    { kind: 'text', machineTranslation: 'Commentary only' },
  ]);
});

it('shows a verse that a hadith quotes as the verse alone', async () => {
  const { segments } = await requestTranslation([createDraft(VERSE.arabicText, true)]);

  expect(segments).toMatchObject([{ kind: 'quran' }]);
});

it.each([
  ['a quoted sign whose words a hadith has', createDraft('"Do not enter the house"')],
  ['such a sign that the model calls a hadith', createDraft('Do not enter the house', true)],
  ['text that the model calls a hadith', createDraft(COMMENTARY, true)],
  ['text for which the model proposes a ref', { ...createDraft(COMMENTARY), ref: VERSE.ref }],
])('gives no reference to %s', async (_, draft) => {
  const { segments } = await requestTranslation([draft]);

  expect(segments).toEqual([
    { kind: 'text', sourceText: draft.text, machineTranslation: 'Draft translation' },
  ]);
});

it('gives a reference to a short English hadith that the page attributes', async () => {
  const { segments } = await requestTranslation([
    createDraft('The Prophet said:'),
    createDraft('Do not enter the house', true),
  ]);

  expect(segments).toMatchObject([{ kind: 'text' }, { kind: 'hadith', evidence: HADITH }]);
});

it.each([
  ['13:30', '13:30'],
  ['٢٠٢٧/٠٢/٠٨', '2027/02/08'],
  ['+44 20 7946 0000', '+44 20 7946 0000'],
  ['999', '999'],
])('keeps the line %s, which has no letters', async (sourceText, machineTranslation) => {
  const { segments } = await requestTranslation([createDraft(sourceText), createDraft(COMMENTARY)]);

  expect(segments).toEqual([
    { kind: 'text', sourceText, machineTranslation },
    { kind: 'text', sourceText: COMMENTARY, machineTranslation: 'Draft translation' },
  ]);
});

it.each([
  ['keeps a time', '\n13:30', ['quran', 'text']],
  ['drops a verse number', ' (153)', ['quran']],
])('%s in the segment of a verse', async (_, suffix, expectedKinds) => {
  const { segments } = await requestTranslation([createDraft(VERSE.arabicText + suffix)]);

  expect(segments.map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('reports model_error when the model omits a requested translation', async () => {
  const data = await requestTranslation([createDraft(`${COMMENTARY}: ${VERSE.arabicText}`)], []);

  expect(data).toMatchObject({ code: 'model_error' });
});
