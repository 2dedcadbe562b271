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
  ])('ignores the similar wording in "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });
});
