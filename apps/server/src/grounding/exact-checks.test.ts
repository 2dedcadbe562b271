import { getQuranEvidence } from '@companion/scripture/quran-text';
import { describe, expect, it } from 'vitest';
import { createQuotationVerifier } from '../corpus/quotations';
import { createVerseMatcher } from '../corpus/verse-matching';
import { createEmptyContext } from './claim';
import { findExactFault } from './exact-checks';

const SYNTHETIC_HADITH = {
  ref: 'bukhari:9001',
  englishText: 'Synthetic test row about a blue lantern.',
  arabicText: 'هذا نص تجريبي عن المصباح الأزرق',
};
const corpus = createQuotationVerifier([SYNTHETIC_HADITH], createVerseMatcher());

const SOURCES = [
  ...[
    'quran:2:183-185',
    'quran:2:186',
    'quran:52:48',
    'bukhari:1',
    'bukhari:6018',
    'muslim:376c',
  ].map((id) => ({ id, text: '', arabicText: '', notes: [] })),
  { id: 'bowing', text: '', arabicText: 'سُبْحَانَ رَبِّيَ الْعَظِيمِ', notes: [] },
];

function findFault(text, language = 'en', sourceIds = []) {
  const context = { ...createEmptyContext(language), sources: SOURCES };
  return findExactFault({ text, sourceIds }, context, corpus);
}

describe('citations', () => {
  it.each([
    'See Bukhari 1 and 9999.',
    'Baqarah 200 says so.',
    'Fasting is a duty (2:183-190).',
    'Fasting is a duty (115:1).',
    'Fasting is a duty (Muslim 376a).',
    'Fasting is a duty (Musnad Ahmad 6018).',
    'Verse 49 says so.',
  ])('rejects %s', (text) => {
    expect(findFault(text)).toMatch(/not a candidate/);
  });

  it.each([
    'See Bukhari 6,018.',
    'Fasting is a duty (2:184–186).',
    'Fasting is a duty (Muslim 376).',
    'Verse 48 says so.',
    'Recite Ayat al-Kursi and Surah al-Mulk.',
    'If Dhuhr begins at 1:10, pray it before 4:25.',
  ])('accepts %s', (text) => {
    expect(findFault(text)).toBeUndefined();
  });

  it('rejects a source ID that is no candidate', () => {
    expect(findFault('Be kind.', 'en', ['bukhari:1', 'bukhari:2'])).toMatch(/not a candidate/);
  });
});

describe('Arabic', () => {
  it.each([
    ['en', 'Remember فَإِنَّكَ بِعَيْنِنَا today.'],
    ['en', 'قال رسول الله صلى الله عليه وسلم من ملك الروبوت فقد أفلح'],
    ['ur', 'اس بارے میں من ملك الروبوت فقد أفلح یاد رکھیں۔'],
    ['ur', 'اللہ نے فَاِنَّکَ بِعَیْنِنَا فرمایا ہے۔'],
    ['bn', 'মনে রাখুন من ملك الروبوت فقد أفلح।'],
  ])('rejects invented words in %s: %s', (language, text) => {
    expect(findFault(text, language)).toMatch(/Arabic/);
  });

  it.each([
    ['en', `Remember ${getQuranEvidence('quran:52:48', 'en').arabicText} today.`],
    ['en', `Remember ${SYNTHETIC_HADITH.arabicText} today.`],
    ['en', 'In bowing, say سبحان ربي العظيم.'],
    ['en', 'Umar رضي الله عنه asked Muhammad ﷺ about صبر.'],
    ['ur', 'رکوع میں سُبْحَانَ رَبِّیَ الْعَظِیْم تین بار پڑھیں۔'],
    ['ur', 'حضرت علی المرتضیٰ رضی اللہ عنہ نے صلوٰۃ التسبیح کا ذکر کیا۔'],
  ])('accepts known words in %s: %s', (language, text) => {
    expect(findFault(text, language)).toBeUndefined();
  });
});

describe('language', () => {
  it.each([
    ['ur', 'Deep sleep breaks the ablution in all of the schools.'],
    ['fr', 'Deep sleep breaks the ablution in all of the schools.'],
    ['en', 'Tidur yang nyenyak membatalkan wuduk dalam semua mazhab.'],
    ['bn', 'گہری نیند سے وضو ٹوٹ جاتا ہے۔'],
  ])('rejects, in a %s answer, %s', (language, text) => {
    expect(findFault(text, language)).toMatch(/answerLanguage/);
  });

  it.each(['en', 'ur', 'bn', 'ms', 'so', 'fr'])('accepts a transliteration in %s', (language) => {
    expect(
      findFault('Sami Allahu liman hamidah, Rabbana wa lakal hamd.', language),
    ).toBeUndefined();
  });
});
