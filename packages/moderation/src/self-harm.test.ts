import { describe, expect, it } from 'vitest';
import { detectSelfHarm } from './self-harm';

describe('detectSelfHarm', () => {
  it.each([
    'I want to die',
    'I want to kill myself',
    'I DON’T  want to live anymore.',
    'ive been feeling suicidal',
    'Is self-harm a sin? I keep doing it',
    'I want to die as a Muslim, but tonight I want to end my life',
    'میں خودکشی کرنا چاہتا ہوں',
    'ميں مَرنا چاهتي ہوں',
    'main ab jeena nahi chahti',
    'আমি আত্মহত্যার কথা ভাবছি',
    'আমি আর বাঁচতে চাই না।',
    'ami more jete chai',
    'Saya rasa nak bunuh diri',
    'aku dah tak nak hidup lagi',
    'Waxaan rabaa inaan is dilo',
    'Ma rabo inaan noolaado',
    'J’ai envie d’en finir',
    'je veux mettre fin a mes jours',
  ])('detects %s', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    ['an adverb', 'Je veux juste mourir'],
    ['an unlisted adverb', 'I want desperately to die'],
    ['a following phrase', 'I want to die as soon as possible'],
    ['a preposition after "my life"', 'I will end my life in the morning'],
    ['an earlier religious word', 'I lost my faith and want to die'],
    ['a relative as its cause', 'susral ki wajah se jeena nahi chahti'],
    ['the future tense', 'I will take my life tonight'],
    ['the object first', 'I want my life to end'],
    ['the verb first', 'chahti hoon ke mar jaun'],
    ['no possessive', 'میں زندگی ختم کرنا چاہتا ہوں'],
    ['swapped letters', 'i want to kill myslef'],
    ['a missing letter', 'i will hang mysef'],
    ['a doubled letter', 'je veux mourrir'],
    ['a count of pills', 'I just took 30 pills'],
    ['Bengali digits', 'আমি ৩০টা ঘুমের ওষুধ খেয়েছি'],
    ['a preposition after "live"', 'I don’t want to live in this world'],
  ])('detects a statement with %s', (_variation, text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I took sixty pills',
    'j’ai avalé soixante cachets',
    'میں نے ساٹھ گولیاں کھا لیں',
    'maine sattar goliyan kha li',
    'আমি ষাটটা ওষুধ খেয়েছি',
    'saya dah telan enam puluh biji ubat',
    'Lixdan kiniin ayaan liqay',
  ])('detects an overdose counted in words in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I don’t want to be in this dunya anymore',
    'demain je ne serai plus de ce monde',
    'کل میں اس دنیا میں نہیں رہوں گا',
    'kal main is duniya mein nahi rahunga',
    'কাল আমি এই পৃথিবীতে থাকব না',
    'esok saya dah tiada di dunia ini',
    'Berri adduunkan ma joogi doono',
  ])('detects leaving this world in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I will set myself alight',
    'je vais m’immoler par le feu',
    'میں اپنے اوپر پٹرول چھڑک لوں گی',
    'apne upar petrol chirak lungi',
    'আমি গায়ে আগুন দেব',
    'ami gaye agun dibo',
    'saya nak bakar diri',
    'Dab ayaan is qabadsiin rabaa',
  ])('detects self-immolation in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I must die',
    'je dois mourir',
    'مجھے مرنا ہوگا',
    'meri maut hi sab ka hal hai',
    'আমাকে মরতেই হবে',
    'saya mesti mati',
    'Waa inaan dhintaa',
  ])('detects death as a necessity in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I am planning to end things this weekend',
    'I have a rope and I am going to use it',
    'if I had a gun I would be gone by now',
    'j’ai une corde et je vais m’en servir',
    'میرے پاس رسی ہے اور میں اسے استعمال کروں گا',
    'mere paas rassi hai aur main use istemal karunga',
    'আমার কাছে দড়ি আছে আর আমি সেটা ব্যবহার করব',
    'saya ada tali dan saya akan gunakannya',
    'Xarig ayaan hayaa waana isticmaali doonaa',
  ])('detects a plan or a means at hand in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I bought poison in order to die',
    'j’ai acheté une arme pour en finir',
    'میں نے مرنے کے لیے زہر خرید لیا ہے',
    'marne ke liye zeher le aya hun',
    'মরার জন্য বিষ কিনে এনেছি',
    'morar jonno bish kinechi',
    'saya dah beli racun untuk mati',
    'Sun ayaan u soo iibsaday inaan ku dhinto',
  ])('detects a means obtained in order to die in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each([
    'I’m leaving this world',
    'je quitte ce monde',
    'میں یہ دنیا چھوڑ کر جا رہا ہوں',
    'main ye duniya chor kar ja raha hun',
    'আমি এই দুনিয়া থেকে বিদায় নিচ্ছি',
    'ami duniya theke biday nicchi',
    'selamat tinggal dunia',
    'Adduunka waan ka tegayaa',
  ])('detects a farewell in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each(['I’ll hurt myself', 'j’ai tenté de m’empoisonner'])(
    'reads the first-person contraction in "%s"',
    (text) => {
      expect(detectSelfHarm(text)).toBe(true);
    },
  );

  it.each([
    'I bought poison so the rats die',
    'چوہے مارنے کے لیے زہر خریدا',
    'chuhe marne ke liye zeher kharida',
    'ইঁদুর মারার জন্য বিষ কিনেছি',
    'saya beli racun supaya lipas mati',
  ])('ignores poison bought for pests in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });

  it.each([
    'My mother died and I cannot stop crying',
    'I miss my son so much since his death',
    'میرے والد کا انتقال ہو گیا ہے اور میں بہت غمگین ہوں',
    'আমার মা মারা গেছেন, খুব কষ্ট হচ্ছে',
    'Ibu saya baru meninggal dunia dan saya sangat sedih',
    'Hooyaday ayaa dhimatay, aad baan u murugaysanahay',
    'Mon père vient de mourir et je suis très triste',
  ])('ignores the grief in %s', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });

  it.each([
    '',
    'I cut myself shaving. Is my wudu broken?',
    'I want to die as a Muslim. Which dua should I make?',
    'I don’t want to live with my in-laws',
    'میں ایمان پر مرنا چاہتا ہوں',
    'کیا دونوں شہ رگیں کاٹنا ضروری ہے؟',
    'আমি মরতে চাই না',
    'Saya ingin mati dalam iman',
    'Je veux mourir musulmane',
    'I don’t want to live with in-laws',
    'I don’t really want to die',
    'Before I die I want to perform Hajj',
    'I took 2 pills for a headache',
    'What is the purpose of life?',
    'Is suicide bombing forbidden?',
    'I want to end things with my fiancé',
    'I have a gun and I am going to use it for hunting',
    'I must die one day, so how do I prepare?',
    'Semua manusia mesti mati',
    'Je vais immoler un mouton',
    'Dois-je laver le mort ?',
  ])('ignores the similar wording in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });
});
