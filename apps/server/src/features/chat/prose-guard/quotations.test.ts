import { LANGUAGES } from '@companion/contracts/language';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { describe, expect, it } from 'vitest';
import { guardText, SYNTHETIC_HADITH } from '../../../../test/guard-text';

const NOTICE = '[unverified quotation removed]';
const VERSE = getQuranEvidence('quran:52:48', 'en');
const INVENTED = 'Whoever owns a robot will prosper';
const INVENTED_ARABIC = 'من ملك الروبوت فقد أفلح';
const INVENTED_WORD_PATTERN = /robot|روبو|রোবট/i;

describe('invented quotations', () => {
  it.each([
    ['"', '"'],
    ['“', '”'],
    ['‘', '’'],
    ["'", "'"],
    ['« ', ' »'],
    ['„', '“'],
    ['”', '“'],
    ['’’', '‘‘'],
    ['‹', '›'],
    ['「', '」'],
    ['﴿', '﴾'],
    ['{', '}'],
    ['((', '))'],
    ['*', '*'],
    ['`', '`'],
    ['“', '"'],
  ])('replaces one between %s and %s', (opener, closer) => {
    expect(guardText(`The Prophet said ${opener}${INVENTED}${closer} on a journey.`)).toBe(
      `The Prophet said ${NOTICE} on a journey.`,
    );
  });

  it.each([
    `Allah says in the Qur’an, "${INVENTED}."`,
    `The Messenger of Allah (peace be upon him) said: "${INVENTED}."`,
    `"${INVENTED}," said the Prophet ﷺ.`,
    `A well-known hadith puts it as "${INVENTED}".`,
    `"${INVENTED}." (Bukhari 9001)`,
    `"${INVENTED}." The Prophet said this.`,
    `The Prophet said: "Be kind. ${INVENTED}. Robots are a blessing."`,
    `The Prophet said: “A man said “${INVENTED}” and left.”`,
    `The Prophet said: "A man said "${INVENTED}" and left."`,
    `The Prophet said 'The believers' reward is a robot' once.`,
    `The Prophet said: "${INVENTED}`,
    'The Prophet said: "Buy robots."',
    'نبی کریم ﷺ نے فرمایا: ”جس کے پاس روبوٹ ہو وہ کامیاب ہے۔“',
    'اللہ تعالیٰ قرآن میں فرماتا ہے کہ "روبوٹ رکھنے والے کامیاب ہیں"۔',
    'রাসূলুল্লাহ (সা.) বলেছেন, ‘যার রোবট আছে সে সফল।’',
    'Rasulullah SAW bersabda, "Sesiapa yang memiliki robot akan berjaya."',
    'Nabigu (scw) wuxuu yiri: "Qofkii robot leh wuu liibaanay."',
    'Le Prophète (paix et salut sur lui) a dit : « Quiconque possède un robot réussira. »',
    'The famous hadith "robots are blessed" is often cited.',
    'He (peace be upon him) said, "Buy a robot."',
    'سرکارِ دو عالم ﷺ نے فرمایا: ”روبوٹ خریدو“۔',
  ])('replaces the marked one in %s', (text) => {
    const guardedText = guardText(text);

    expect(guardedText).toContain(NOTICE);
    expect(guardedText).not.toMatch(INVENTED_WORD_PATTERN);
  });

  it.each([
    `The Prophet said: ${INVENTED}.`,
    `The Prophet, peace be upon him, said to his companions: ${INVENTED}.`,
    `The Prophet said, ${INVENTED}.`,
    `The Prophet said — ${INVENTED}.`,
    `The Prophet said:\n> ${INVENTED}.`,
    `The Prophet said: Be kind to machines. ${INVENTED}.`,
    `The Prophet taught kindness. He also said: ${INVENTED}.`,
    `Allah says (52:48): ${INVENTED}.`,
    `Quran 52:48: ${INVENTED}.`,
    `Hadith: ${INVENTED}.`,
    'رسول اللہ صلی اللہ علیہ وسلم نے فرمایا: جس کے پاس روبوٹ ہو وہ کامیاب ہے۔',
    'ارشادِ باری تعالیٰ ہے: روبوٹ رکھنے والے کامیاب ہیں۔',
    'আল্লাহ তাআলা বলেনঃ যার রোবট আছে সে সফল।',
    'Firman Allah yang bermaksud: Sesiapa yang memiliki robot akan berjaya.',
    'Alle wuxuu yiri: Qofkii robot leh wuu liibaanay.',
    'Allah dit dans le Coran : Quiconque possède un robot réussira.',
    `This rests on the hadith: ${INVENTED}.`,
    'آپ صلی اللہ علیہ وسلم نے فرمایا: جس کے پاس روبوٹ ہو وہ کامیاب ہے۔',
    'হযরত মুহাম্মদ (সা.) বলেছেন: যার রোবট আছে সে সফল।',
    'Allah SWT berfirman, maksudnya: Kami jadikan robot sebagai tanda.',
    'Suubanaha (SCW) wuxuu yiri: Qofkii robot leh wuu liibaanay.',
  ])('replaces the unmarked one in %s', (text) => {
    const guardedText = guardText(text);

    expect(guardedText).toContain(NOTICE);
    expect(guardedText).not.toMatch(INVENTED_WORD_PATTERN);
  });

  it.each([
    `Remember ${INVENTED_ARABIC} every day.`,
    `قال رسول الله صلى الله عليه وسلم ${INVENTED_ARABIC}`,
    `اس بارے میں ${INVENTED_ARABIC} یاد رکھیں۔`,
    'حدیث الروبوت من الایمان مشہور ہے۔',
    `মনে রাখুন ${INVENTED_ARABIC}।`,
  ])('replaces the bare Arabic in %s', (text) => {
    expect(guardText(text)).not.toMatch(INVENTED_WORD_PATTERN);
  });
});

describe('authentic wording', () => {
  it.each(LANGUAGES)('keeps the %s translation under its own reference', (language) => {
    const text = `Allah says: «${getQuranEvidence(VERSE.ref, language).text}» (52:48)`;

    expect(guardText(text)).toBe(text);
  });

  it.each([
    `Allah says: ${VERSE.arabicText} (52:48).`,
    `Remember ${VERSE.arabicText} every day.`,
    `The Prophet said: "${SYNTHETIC_HADITH.englishText}" (Bukhari 9001)`,
    'The Prophet said: Synthetic test row about a blue lantern.',
  ])('keeps %s without a citation', (text) => {
    expect(guardText(text, [])).toBe(text);
  });

  it.each([
    ['another verse', `Allah says: «${VERSE.text}» (68:48)`],
    ['another verse, in Arabic', `${VERSE.arabicText} (68:48)`],
    ['another verse in words', `Verse 48 of Surah Al-Qalam reads «${VERSE.text}»`],
    ['another surah', `Allah says in Surah Al-Qalam: «${VERSE.text}»`],
    ['a hadith', `The Prophet said: «${VERSE.text}»`],
  ])('replaces the wording of 52:48 labelled as %s', (_label, text) => {
    expect(guardText(text)).toContain(NOTICE);
  });

  it('replaces a hadith that is presented as a verse', () => {
    expect(guardText(`The Qur'an says "${SYNTHETIC_HADITH.englishText}"`)).toContain(NOTICE);
  });

  it('replaces a wrong label that follows in a sentence of its own', () => {
    expect(guardText(`Allah says: «${VERSE.text}». See Quran 68:48.`)).not.toContain('68:48');
  });
});
