import { normalizeArabic } from '@companion/text/arabic-normalization';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses, getQuranEvidence } from '@companion/scripture/quran-text';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createVerseMatcher } from '.';

const { findVerseMatches } = createVerseMatcher();
const COMMENTARY = 'هذه فقرة تجريبية من نشرة المسجد الأسبوعية';

function getText(ref: string) {
  return getQuranEvidence(ref, 'en').arabicText;
}

function getPlainText(surahNumber: number, verseNumber: number) {
  return (getImlaiVerses(surahNumber)[verseNumber - 1] ?? '').replace(/\p{M}/gu, '');
}

async function findRefs(text: string) {
  return (await findVerseMatches(text)).map(({ ref }) => ref);
}

it.each([
  ['Uthmani script', getText('quran:2:43')],
  ["imla'i script", getPlainText(2, 43)],
  [
    'Indo-Pak marks',
    getText('quran:2:43')
      .replaceAll('ٱ', 'ا')
      .replaceAll('و\u0670', '\u0670و')
      .replaceAll('\u0652', '\u06e1'),
  ],
  ['Urdu keyboard letters', getPlainText(2, 43).replaceAll('ك', 'ک').replaceAll('ي', 'ی')],
])('matches a verse exactly in %s', async (_, text) => {
  expect(await findVerseMatches(text)).toMatchObject([
    { ref: 'quran:2:43', isPartial: false, hasDifferentWording: false },
  ]);
});

it('matches a verse of two letters', async () => {
  expect(await findRefs(getText('quran:36:1'))).toEqual(['quran:36:1']);
});

it.each([
  ['ornate brackets', `﴿${getPlainText(89, 3)}﴾`],
  ['a verse number', `${getPlainText(89, 3)} ۝٣`],
  ['an introduction', `قال تعالى: ${getPlainText(89, 3)}`],
  ['vowels', getText('quran:89:3')],
])('matches a verse of two words that has %s', async (_, text) => {
  expect(await findRefs(text)).toEqual(['quran:89:3']);
});

it('joins consecutive numbered verses into one range', async () => {
  const text = getArabicVerses(67)
    .map((verse, index) => `${verse} ﴿${index + 1}﴾`)
    .join('\n');

  expect(await findRefs(text)).toEqual(['quran:67:1-30']);
});

it('does not mark a verse as partial when the scripts spell its first word differently', async () => {
  expect(await findVerseMatches(getText('quran:2:153'))).toMatchObject([{ isPartial: false }]);
});

it('marks a fragment as partial', async () => {
  const fragment = getText('quran:2:255').split(' ').slice(8, 14).join(' ');

  expect(await findVerseMatches(fragment)).toMatchObject([
    { ref: 'quran:2:255', isPartial: true, hasDifferentWording: false },
  ]);
});

it.each([
  ['every tenth character misread', getPlainText(2, 255).replace(/(.{9})./g, '$1ظ')],
  ['another last word', getPlainText(2, 255).replace(/\S+$/, 'الكبير')],
  ['a missing negation', getPlainText(2, 255).replace(' ولا ', ' ')],
])('reports different wording for a verse with %s', async (_, text) => {
  expect(await findVerseMatches(text)).toMatchObject([
    { ref: 'quran:2:255', hasDifferentWording: true },
  ]);
});

it('lists the other occurrences of a repeated verse', async () => {
  const [match] = await findVerseMatches(getText('quran:55:77'));

  expect(match?.ref).toBe('quran:55:13');
  expect(match?.otherRefs).toHaveLength(30);
});

it('finds each verse of a leaflet and none of its commentary', async () => {
  const verses = [getText('quran:13:28'), getText('quran:2:153')];
  const text = [COMMENTARY, verses[0], COMMENTARY, verses[1], COMMENTARY].join(' ');

  expect((await findVerseMatches(text)).map(({ start, end }) => text.slice(start, end))).toEqual(
    verses,
  );
});

it('does not extend into the next verse when commentary starts with its first word', async () => {
  const [nextWord] = getText('quran:2:154').split(' ');

  expect(await findRefs(`${getText('quran:2:153')} ${nextWord} ${COMMENTARY}`)).toEqual([
    'quran:2:153',
  ]);
});

it('leaves out a translation that is printed between two verses', async () => {
  const text = `${getText('quran:2:152')} An English line. ${getText('quran:2:153')}`;

  expect(await findRefs(text)).toEqual(['quran:2:152', 'quran:2:153']);
});

it.each([
  ['empty text', ''],
  ['English', 'The mosque opens at five.'],
  ['Arabic prose', COMMENTARY],
  ['Urdu prose', 'آج مسجد میں نماز کے بعد درس ہوگا'],
  ['a notice that resembles a short verse', 'إعلان للمصلين'],
  ['the same notice with vowels', 'إِعْلَانٌ لِلْمُصَلِّينَ'],
  ['a name that is also a verse', 'المحاضر: د. طه'],
  ['a timetable heading that is also a verse', 'الفجر\n\nالعصر'],
  ['a heading that contains a short verse', 'صلاة الشفع والوتر'],
  ['prose with a stock phrase', 'تبرع الجيران في سبيل الله لبناء المدرسة'],
])('finds nothing in %s', async (_, text) => {
  expect(await findVerseMatches(text)).toEqual([]);
});

it('returns ordered, disjoint spans for any mix of fragments and punctuation', async () => {
  const words = normalizeArabic(getText('quran:2:1-60')).split(' ');
  const fragment = fc
    .tuple(fc.nat(words.length), fc.nat(12))
    .map(([start, length]) => words.slice(start, start + length).join(' '));
  const parts = fc.array(
    fc.oneof(fragment, fc.constantFrom(':', '\n\n', 'ا', 'ء', '(1)', 'ﷺ', 'English')),
  );

  await fc.assert(
    fc.asyncProperty(parts, async (texts) => {
      const offsets = (await findVerseMatches(texts.join(' '))).flatMap(({ start, end }) => [
        start,
        end,
      ]);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    { seed: 1, numRuns: 300 },
  );
});
