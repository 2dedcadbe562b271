import { describe, expect, it } from 'vitest';
import { guardText } from '../../../../test/guard-text';

describe('references', () => {
  it.each([
    '2:255',
    '2:183-190',
    '2:183, 200',
    '115:1',
    '2 : 255',
    'Qur’an 2:255',
    'quran:2:255',
    'Q2.255',
    'S2, V255',
    '۲:۲۵۵',
    '٢:٢٥٥',
    '২:২৫৫',
    'Surah Al-Baqarah, verse 255',
    'verse 255 of Surah al-Baqarah',
    'chapter 2 verse 255',
    'chapter two, verse forty-eight',
    'Al-Baqarah 255',
    'Al-Baqarah: 255',
    'Surah Maryam, verse 48',
    'Surah Robotics, verse 48',
    'سورۃ البقرہ، آیت نمبر ۲۵۵',
    'البقرہ: ۲۵۵',
    'সূরা বাকারা, আয়াত ২৫৫',
    'সূরা বাকারার ২৫৫ নম্বর আয়াত',
    'Surah al-Baqarah ayat 255',
    'Suuradda Al-Baqara, aayadda 255aad',
    'verset 255 de la sourate 2',
    'Bukhari 9003',
    'bukhari:9003',
    'abudawud:9003',
    'ابوداؤد ۹۰۰۳',
    'Sahih al-Bukhari, hadith no. 9003',
    'Bukhari #9003',
    'Muslim 9002a',
    'Bukhari 9001, 9003',
    'hadith 9003 of Bukhari',
    'Bukhari, Book 2, Hadith 9001',
    'Musnad Ahmad 9001',
    'صحیح بخاری، حدیث نمبر ۹۰۰۳',
    'সহীহ বুখারী, হাদিস নং ৯০০৩',
    'Boukhari n° 9003',
    'Abu Daud 9001',
    'hadith no. 9001',
  ])('replaces %s, which is not a candidate', (reference) => {
    expect(guardText(`Fasting is a duty (${reference}).`)).toBe(
      'Fasting is a duty ([unverified reference removed]).',
    );
  });

  it.each(['See 4:43 for this.', 'Look at 2:255 for this.', 'It is in Sahih Muslim (9003).'])(
    'replaces the reference in %s',
    (text) => {
      expect(guardText(text)).not.toMatch(/\d/);
    },
  );

  it.each([
    '2:183',
    '2:184–185',
    '2:183, 185',
    '2:183, 52:48',
    '۲:۱۸۳',
    '২:১৮৩',
    'Surah Al-Baqarah 2:183',
    'Surah Al-Baqarah, verses 183 to 185',
    'verse 48 of Surah at-Tur',
    'سورہ بقرہ کی آیت ۱۸۳',
    'সূরা বাকারার ১৮৩ নম্বর আয়াত',
    'Sahih al-Bukhari 9001',
    'Muslim 9002',
    'Muslim 9002b',
    'Bukhari 9001, Muslim 9002',
    'بخاری: ۹۰۰۱',
  ])('keeps the candidate %s', (reference) => {
    const text = `Fasting is a duty (${reference}).`;

    expect(guardText(text)).toBe(text);
  });

  it.each([
    'If Fajr is at 5:30, stop eating by 5:20 am.',
    'Maghrib falls between 6:10 and 6:40 pm.',
    'The shares have a 2:1 ratio, not 50:50.',
    'Recite Surah al-Ikhlas 3 times.',
    'Surah al-Fatiha has 7 verses.',
    'Prayer is due from every Muslim 5 times a day.',
    'Imam Ahmad (780–855) and Bukhari (d. 256 AH) were contemporaries.',
    'Zakat is 2.5% (1/40) of savings.',
    'فجر ۵:۳۰ بجے ہے۔',
    'ফজর ৫:৩০টায় শুরু হয়।',
  ])('keeps the numbers in %s', (text) => {
    expect(guardText(text, [])).toBe(text);
  });
});
