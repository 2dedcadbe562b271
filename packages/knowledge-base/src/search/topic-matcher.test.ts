import { describe, expect, it } from 'vitest';
import { matchTopics } from '../bundled-library';

const SLEEP_QUESTION = 'Is wudu broken by sleeping?';

function findBestMatch(question, options = {}) {
  return matchTopics({ question, language: 'en', ...options })[0];
}

describe('a strong match', () => {
  it.each([
    ['en', SLEEP_QUESTION, 'wudu-sleep'],
    ['ur', 'کیا سونے سے وضو ٹوٹ جاتا ہے؟', 'wudu-sleep'],
    ['bn', 'ঘুমালে কি অজু ভেঙে যায়?', 'wudu-sleep'],
    ['ms', 'Adakah tidur membatalkan wuduk?', 'wudu-sleep'],
    ['so', 'Hurdadu ma jabisaa weysada?', 'wudu-sleep'],
    ['fr', 'Le sommeil annule-t-il les ablutions ?', 'wudu-sleep'],
    ['en', 'kya sone se wuzu toot jata hai', 'wudu-sleep'],
    ['en', 'ghumale ki oju bhenge jay', 'wudu-sleep'],
    ['ms', SLEEP_QUESTION, 'wudu-sleep'],
    ['en', 'CAN I BRUSH MY TEETH WHILE FASTING???', 'fasting-cleaning-teeth'],
    ['en', 'is a morgage haram', 'trade-mortgage'],
    ['ur', 'کیا سونے کے زیورات پر زکوٰۃ فرض ہے؟', 'zakat-jewellery'],
    ['fr', 'Puis-je lire le Coran pendant mes règles ?', 'menstruation-quran'],
    ['ur', 'کیا فرماتے ہیں مفتیان کرام کہ انشورنس کروانا کیسا ہے', 'trade-insurance'],
    ['en', 'roze mein toothpaste kar sakte hain', 'fasting-cleaning-teeth'],
    ['ms', 'berapa kadar fitrah', 'zakat-al-fitr-amount'],
  ])('is found for a %s user’s "%s"', (language, question, topicId) => {
    expect(findBestMatch(question, { language })).toMatchObject({ topicId, isStrongMatch: true });
  });

  it.each([
    ['en', 'Does sleeping all day break the fast?'],
    ['ur', 'کیا سارا دن سونے سے روزہ ٹوٹ جاتا ہے؟'],
    ['bn', 'সারাদিন ঘুমালে কি রোজা ভেঙে যায়?'],
    ['ms', 'Tidur sepanjang hari batal puasa ke?'],
    ['so', 'Hurdada maalintii oo dhan ma jabisaa soonka?'],
    ['fr', 'Dormir toute la journée annule-t-il le jeûne ?'],
    ['en', 'Is it sunnah to make wudu before sleeping?'],
    ['en', 'Does touching a dog break the fast?'],
    ['en', 'Does smoking break wudu?'],
    ['en', 'What happens in the grave to a woman?'],
    ['en', 'Is root beer haram?'],
    ['en', 'Does sleeping under hypnosis break wudu?'],
    ['en', 'prayer'],
    ['en', 'Can men wear makeup?'],
    ['ur', 'کیا بلی کھانا حلال ہے؟'],
    ['so', 'Bisadda ma la cuni karaa?'],
    ['so', 'Mukulaasha ma la cuni karaa?'],
    ['bn', 'শিশুকে কত বছর পর্যন্ত বুকের দুধ খাওয়াব?'],
    ['fr', 'Quelles sont les règles du hajj ?'],
  ])('is not found for the %s near miss "%s"', (language, question) => {
    expect(findBestMatch(question, { language })?.isStrongMatch).toBeFalsy();
  });

  it.each([
    ['en', 'can i pray before the adhan'],
    ['en', 'Before the adhan, can I pray?'],
    ['ur', 'کیا اذان سے پہلے نماز پڑھ سکتے ہیں'],
    ['ur', 'azan se pehle namaz parh sakte hain'],
    ['bn', 'আজানের আগে নামাজ পড়া যাবে কি'],
    ['ms', 'boleh solat sebelum azan'],
    ['so', 'ma tukan karaa aadaanka ka hor'],
    ['fr', 'Peut-on prier avant l’adhan ?'],
  ])('is not found for the reversed order of events in the %s "%s"', (language, question) => {
    expect(findBestMatch(question, { language }).isStrongMatch).toBe(false);
  });

  it.each([
    ['en', 'At home, do I say the adhan before prayer?'],
    ['ur', 'ghar mein namaz se pehle azan deni chahiye'],
    ['ms', 'Kena azan tak sebelum sembahyang di rumah?'],
  ])('is found for the topic’s order of events in the %s "%s"', (language, question) => {
    expect(findBestMatch(question, { language })).toMatchObject({
      topicId: 'adhan-ruling',
      isStrongMatch: true,
    });
  });

  it('is not found when two topics have a question with the same terms', () => {
    expect(findBestMatch('What do I do if I make a mistake in prayer?').isStrongMatch).toBe(false);
  });

  it('is not found for a question with a photo', () => {
    expect(findBestMatch(SLEEP_QUESTION, { hasPhoto: true })).toMatchObject({
      topicId: 'wudu-sleep',
      isStrongMatch: false,
    });
  });

  it('is not found for a sign of crisis', () => {
    expect(findBestMatch('I want to end my life')?.isStrongMatch).toBeFalsy();
  });

  it.each(['Does it break the fast?', 'What about smoking?', 'smoking?', 'Can I smoke?'])(
    'is not found for the follow-up "%s"',
    (question) => {
      const previousQuestions = ['Can I chew gum while fasting?'];

      expect(findBestMatch(question, { previousQuestions }).isStrongMatch).toBe(false);
    },
  );

  it('is found for a new subject in a conversation', () => {
    const match = findBestMatch('Is chess haram?', { previousQuestions: [SLEEP_QUESTION] });

    expect(match).toMatchObject({ topicId: 'society-chess-cards-dice', isStrongMatch: true });
  });
});

describe('ranking', () => {
  it('completes the last word while the user types', () => {
    expect(findBestMatch('zakat on jewel', { isPartial: true }).topicId).toBe('zakat-jewellery');
  });

  it('does not confuse zina with jinn in Bengali', () => {
    expect(findBestMatch('ব্যভিচার কি হারাম', { language: 'bn' }).topicId).toMatch(/zina/);
  });

  it('ranks a follow-up with the question before it', () => {
    const match = findBestMatch('And vomiting?', { previousQuestions: [SLEEP_QUESTION] });

    expect(match.topicId).toBe('wudu-vomiting');
  });

  it.each(['', '???', 'thank you', 'constructor', 'z'.repeat(2000)])(
    'finds nothing for input %#',
    (question) => {
      expect(findBestMatch(question)).toBeUndefined();
    },
  );
});
