import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../dev/harness/test-database';
import { analyzeQuery } from '../search/analyze-query';
import { analyzeTexts } from '../text-analysis/analyze-text';
import { FIQH_TOPICS } from './fiqh-topics';
import { createTopicMatcher } from './topic-matcher';

let testDatabase;
let matchTopics;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  matchTopics = await createTopicMatcher(testDatabase.database, FIQH_TOPICS);
});
afterAll(() => testDatabase.close());

async function findTopics(question, language = 'en') {
  const query = await analyzeQuery(testDatabase.database, question, language);
  return matchTopics(query).map(({ topic, isStrongMatch }) => ({ id: topic.id, isStrongMatch }));
}

describe('createTopicMatcher', () => {
  it('ranks each topic first for its own question variants', async () => {
    const variants = FIQH_TOPICS.flatMap(({ id, questions }) =>
      questions.map((question) => ({ id, question })),
    );
    const getAnalysis = await analyzeTexts(
      testDatabase.database,
      variants.map(({ question }) => question),
    );

    const mismatches = variants.filter(
      ({ id, question }) => matchTopics(getAnalysis(question))[0]?.topic.id !== id,
    );

    expect(mismatches).toEqual([]);
  });

  it.each([
    ['en', 'Is wudu broken by sleeping?', 'wudu-sleep'],
    ['ur', 'کیا سونے سے وضو ٹوٹ جاتا ہے؟', 'wudu-sleep'],
    ['bn', 'ঘুমালে কি অজু ভেঙে যায়?', 'wudu-sleep'],
    ['ms', 'Adakah tidur membatalkan wuduk?', 'wudu-sleep'],
    ['so', 'Hurdadu ma jabisaa weysada?', 'wudu-sleep'],
    ['fr', 'Le sommeil annule-t-il les ablutions ?', 'wudu-sleep'],
    ['en', 'kya sone se wuzu toot jata hai', 'wudu-sleep'],
    ['en', 'ghumale ki oju bhenge jay', 'wudu-sleep'],
    ['en', 'CAN I BRUSH MY TEETH WHILE FASTING???', 'fasting-cleaning-teeth'],
    ['ur', 'کیا سونے کے زیورات پر زکوٰۃ فرض ہے؟', 'zakat-jewellery'],
    ['ur', 'وضو کن چیزوں سے ٹوٹتا ہے؟', 'wudu-nullifiers'],
    ['bn', 'রোজা ভঙ্গের কারণ কী কী?', 'fasting-nullifiers'],
    ['ms', 'cara mandi wajib yang betul', 'ghusl-obligatory-acts'],
    ['so', 'Waa maxay waxyaabaha soonka jabiya?', 'fasting-nullifiers'],
    ['fr', 'Puis-je lire le Coran pendant mes règles ?', 'menstruation-quran'],
    ['fr', 'Peut-on prier pendant les règles ?', 'menstruation-missed-prayers'],
  ])('strongly matches the %s question "%s" to %s', async (language, question, id) => {
    const [match] = await findTopics(question, language);

    expect(match).toEqual({ id, isStrongMatch: true });
  });

  it.each([
    ['my period has gone on for more than 10 days', 'menstruation-duration'],
    ['Do I have to wait 40 days after giving birth?', 'postnatal-bleeding'],
    ['Do you need 40 men for jummah?', 'friday-minimum-number'],
    ['is taraweeh 8 or 20', 'prayer-tarawih'],
    ['একসাথে ৩ তালাক দিলে কি তালাক হয়?', 'divorce-triple'],
  ])('matches "%s" to %s by its number', async (question, expectedId) => {
    const [match] = await findTopics(question);

    expect(match?.id).toBe(expectedId);
  });

  it.each([
    ['en', 'Does sleeping all day break the fast?'],
    ['ur', 'کیا سارا دن سونے سے روزہ ٹوٹ جاتا ہے؟'],
    ['bn', 'সারাদিন ঘুমালে কি রোজা ভেঙে যায়?'],
    ['ms', 'Tidur sepanjang hari batal puasa ke?'],
    ['so', 'Hurdada maalintii oo dhan ma jabisaa soonka?'],
    ['fr', 'Dormir toute la journée annule-t-il le jeûne ?'],
    ['en', 'Is it sunnah to make wudu before sleeping?'],
    ['ur', 'سونے سے پہلے وضو کرنا کیسا ہے؟'],
    ['en', 'Does touching a dog break the fast?'],
    ['en', 'Does swearing break the fast?'],
    ['en', 'Does smoking break wudu?'],
    ['en', 'I had my period for 3 days, can I dye my hair?'],
    ['en', 'How many days after birth should a baby be named?'],
    ['en', 'Can I pray with make up on?'],
    ['en', 'What happens in the grave to a woman?'],
    ['en', 'Is root beer haram?'],
    ['en', 'I lost interest in praying, what should I do?'],
    ['fr', 'Quelles sont les règles du hajj ?'],
    ['ur', 'جھوٹ کی کتنی قسمیں ہیں؟'],
  ])('matches no topic to the %s near miss "%s"', async (language, question) => {
    expect(await findTopics(question, language)).toEqual([]);
  });

  it('offers only a candidate when the question has a term that the topic lacks', async () => {
    const matches = await findTopics('Does sleeping under hypnosis break wudu?');

    expect(matches).toEqual([{ id: 'wudu-sleep', isStrongMatch: false }]);
  });
});
