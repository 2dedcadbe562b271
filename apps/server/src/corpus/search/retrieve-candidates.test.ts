import { LANGUAGES } from '@companion/contracts/language';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openSharedCorpus } from '../../../dev/harness/test-database';

const SLEEP_QUESTION = 'Is wudu broken by sleeping?';

let sharedCorpus;

beforeAll(async () => {
  sharedCorpus = await openSharedCorpus();
});
afterAll(() => sharedCorpus.close());

function findCandidates(question, options = {}) {
  return sharedCorpus.corpus.retrieveCandidates({
    queries: [question],
    language: 'en',
    ...options,
  });
}

function listRefs(evidence) {
  return evidence.map(({ ref }) => ref);
}

describe('retrieveCandidates', () => {
  it('puts the sources of a strongly matched topic first', async () => {
    const { quran, hadith, topics } = await findCandidates(SLEEP_QUESTION);

    const { quranRefs, hadithRefs } = topics[0].topic;
    expect(listRefs(quran).slice(0, quranRefs.length)).toEqual(quranRefs);
    expect(listRefs(hadith).slice(0, hadithRefs.length)).toEqual(hadithRefs);
  });

  it('returns summaries as hadith evidence without corpus files', async () => {
    const { hadith } = await findCandidates('Abu Dawood 203');

    expect(hadith[0]).toMatchObject({
      ref: 'abudawud:203',
      text: getHadithSummary('abudawud:203').summary.en,
      isSummary: true,
    });
  });

  it.each(LANGUAGES)('puts a named verse first, translated into %s', async (language) => {
    const { quran } = await findCandidates('Ayat al-Kursi', { language });

    expect(quran[0]).toEqual(getQuranEvidence('quran:2:255', language));
  });

  it('splits a long named range into passages of five verses', async () => {
    const { quran } = await findCandidates('18:1-12');

    expect(listRefs(quran)).toEqual(['quran:18:1-5', 'quran:18:6-10', 'quran:18:11-12']);
  });

  it.each([
    ['en', 'What are the rights of parents?'],
    ['ur', 'والدین کے حقوق کیا ہیں؟'],
    ['bn', 'পিতামাতার হক কী?'],
    ['ms', 'Apakah hak ibu bapa?'],
    ['so', 'Waa maxay xuquuqda waalidka?'],
    ['fr', 'Quels sont les droits des parents ?'],
  ])('finds the verses on parents for the %s question "%s"', async (language, question) => {
    const { quran } = await findCandidates(question, { language });

    expect(listRefs(quran)).toContainEqual(expect.stringMatching(/^quran:17:23-/));
  });

  it('searches the translation for a word that the glossary lacks', async () => {
    const { quran } = await findCandidates('l’araignée', { language: 'fr' });

    expect(quran[0].ref).toBe('quran:29:41');
  });

  it('returns at most ten sources of each kind', async () => {
    const { quran, hadith } = await findCandidates('prayer');

    expect([quran.length, hadith.length]).toEqual([10, 10]);
  });

  it('ignores proposed refs that are malformed or missing', async () => {
    const refs = ['quran:2:999', 'bukhari:9999', 'not a ref', 'quran:112:1'];

    const { quran, hadith } = await findCandidates('qwerty', { refs });

    expect(listRefs([...quran, ...hadith])).toEqual(['quran:112:1']);
  });

  it('matches a topic through a rewritten query', async () => {
    const { topics } = await findCandidates('', { queries: ['wdu aftr slep', SLEEP_QUESTION] });

    expect(topics[0].topic.id).toBe('wudu-sleep');
  });

  it.each(['???', '🙂', '\u0000', '\ud83d', 'q𠀀𠀀𠀀', 'z'.repeat(2000)])(
    'returns nothing for meaningless input %#',
    async (question) => {
      expect(await findCandidates(question, { language: 'fr' })).toEqual({
        quran: [],
        hadith: [],
        topics: [],
      });
    },
  );
});

describe('retrieveCandidates with previous questions', () => {
  it.each([
    ['What about while sitting?', [SLEEP_QUESTION], 'wudu-sleep'],
    ['What do the Malikis say?', [SLEEP_QUESTION], 'wudu-sleep'],
    ['Why?', [SLEEP_QUESTION, 'What about while sitting?'], 'wudu-sleep'],
    ['And vomiting?', [SLEEP_QUESTION], 'wudu-vomiting'],
    ['Does it break the fast too?', ['Does vomiting break wudu?'], 'fasting-vomiting'],
    ['Et si je suis assis ?', ['Le sommeil annule-t-il les ablutions ?'], 'wudu-sleep'],
    ['اور اگر بیٹھ کر؟', ['کیا سونے سے وضو ٹوٹ جاتا ہے؟'], 'wudu-sleep'],
    ['আর বমি হলে?', ['ঘুমালে কি অজু ভেঙে যায়?'], 'wudu-vomiting'],
    ['Kalau muntah pula?', ['Adakah tidur membatalkan wuduk?'], 'wudu-vomiting'],
    ['Ka waran matagga?', ['Hurdadu ma jabisaa weysada?'], 'wudu-vomiting'],
  ])('offers a candidate topic for the follow-up "%s"', async (question, previousQuestions, id) => {
    const { topics } = await findCandidates(question, { previousQuestions });

    expect(topics[0]).toMatchObject({ topic: { id }, isStrongMatch: false });
  });

  it.each(['Who was Moses?', 'Is it allowed to dance?', 'What about swimming?', '2:255'])(
    'does not carry the previous topic over to "%s"',
    async (question) => {
      const { topics } = await findCandidates(question, { previousQuestions: [SLEEP_QUESTION] });

      expect(topics[0]?.topic.id).not.toBe('wudu-sleep');
    },
  );

  it('keeps the verse that the previous question named', async () => {
    const { quran } = await findCandidates('When should I recite it?', {
      previousQuestions: ['What is Ayat al-Kursi?'],
    });

    expect(quran[0].ref).toBe('quran:2:255');
  });
});
