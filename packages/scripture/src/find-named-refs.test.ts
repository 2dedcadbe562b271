import { parseSourceRef } from './source-ref';
import { SURAHS } from './surahs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNamedRefs } from './find-named-refs';

describe('findNamedRefs', () => {
  it.each([
    '2:255',
    'What does (2:255) mean?',
    '2\u00a0: 255',
    '\ufeff2:255\r\n',
    '２：２５５',
    '٢:٢٥٥',
    '২ঃ২৫৫',
    '2;255',
    '002:255',
    'Q2:255',
    'Quran 2.255',
    'quran 2/255',
    'Qur’an 2 verse 255',
    'Coran 2,255',
    'QS Al-Baqarah: 255',
    'baqarah 255',
    'Surah 2 Ayah 255',
    'Surah al-Baqarah 2:255',
    'verse 255 of Surah Baqara',
    '255th verse of surah baqarah',
    'Sourate La Vache verset 255',
    'سورہ بقرہ کی آیت نمبر ۲۵۵',
    'সূরা বাকারার ২৫৫ নং আয়াত',
    'Suuradda Al-Baqarah aayadda 255aad',
    'Is 2:255 a 100% protection?',
    'Ayat al-Kursi',
    'AYATUL KURSI',
    'ayatulkursi',
    'Āyat al–Kursī',
    'ayat-ul-kursee',
    'آیت الکرسی',
    'আয়াতুল কুরসি',
    'le verset du Trône',
  ])('reads %j as verse 2:255', (question) => {
    expect(findNamedRefs(question)).toEqual(['quran:2:255']);
  });

  it.each([
    'Bukhari 1',
    'bukhari #1',
    'bukhari:1',
    'Bukhārī (1)',
    'Bukhari – 0001',
    'Sahih al-Bukhari, Hadith No. 1',
    'hadith number 1 in sahih bukhari',
    'HR. Bukhari no. 1',
    'Boukhari n°1',
    'صحیح بخاری حدیث نمبر ۱',
    'সহীহ বুখারী, হাদিস নং ১',
  ])('reads %j as the first hadith of Bukhari', (question) => {
    expect(findNamedRefs(question)).toEqual(['bukhari:1']);
  });

  it.each([
    ['2:1—5', ['quran:2:1-5']],
    ['2:255-2:257', ['quran:2:255-257']],
    ['2:255, 256', ['quran:2:255', 'quran:2:256']],
    ['2:255 and 3:18', ['quran:2:255', 'quran:3:18']],
    ['last 2 ayats of surah baqarah', ['quran:2:285-286']],
    ['the last two verses of Surah al-Baqarah', ['quran:2:285-286']],
    ['Surah Al Ikhlaas', ['quran:112:1-4']],
    ['surah e rehman', ['quran:55:1-10']],
    ['recite Surah Ikhlas 3 times', ['quran:112:1-4']],
    ['Does 24:58 mention fajr?', ['quran:24:58']],
    ['Bukhari 6,018', ['bukhari:6018']],
    ['Bukhari 1 and 2', ['bukhari:1', 'bukhari:2']],
    ['Bukhari 1 and 2:255', ['quran:2:255', 'bukhari:1']],
    ['Muslim 376c', ['muslim:376c']],
    ['Muslim 376 c', ['muslim:376c']],
    ['Is Muslim 223 a sound hadith?', ['muslim:223']],
    ['Abu Dawood 203', ['abudawud:203']],
    ['ibn-e-majah 224', ['ibnmajah:224']],
  ])('reads %j as %j', (question, expectedRefs) => {
    expect(findNamedRefs(question)).toEqual(expectedRefs);
  });

  it.each([
    '2:999',
    '115:1',
    'Fajr is at 5:30',
    'Fajr is 5:30 and I wake up 6:15',
    'Is 4:15 pm too late?',
    'je prie à 5:30',
    'Is asr 4 or 2?',
    'John 3:16',
    'I read Quran 10 verses a day',
    'I became Muslim 3 years ago',
    'I am Muslim, 19, and single',
    'Bukhari 2:13',
    'Bukhari 1/234',
  ])('finds no ref in %j', (question) => {
    expect(findNamedRefs(question)).toEqual([]);
  });

  it('knows every surah by the name that the app shows', () => {
    const refs = SURAHS.map(({ name }) => findNamedRefs(`Surah ${name} verse 2`));

    expect(refs).toEqual(SURAHS.map(({ number }) => [`quran:${number}:2`]));
  });

  it('returns only valid refs for any mix of reference fragments', () => {
    const fragment = fc.constantFrom(
      'surah ',
      'last ',
      'verse ',
      'Muslim ',
      '0',
      '2',
      '99',
      ':',
      '-',
      ',',
      ' ',
      '<',
      '>',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment }), (question) => {
        expect(findNamedRefs(question).map(parseSourceRef)).not.toContain(undefined);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
