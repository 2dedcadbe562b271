import { describe, expect, it } from 'vitest';
import { findReferences } from './find-references';
import { SURAH_NAMES } from './references/surah-name-index';

/** Lists the references by number that can be nothing else. "?" stands for a missing name. */
function listCitations(text) {
  return findReferences(text).flatMap((reference) => {
    if (reference.kind === 'unresolved') return 'unresolved';
    if (reference.kind === 'surah' || reference.kind === 'titled' || reference.isAmbiguous)
      return [];
    if (reference.kind === 'hadith') return `${reference.collection ?? '?'}:${reference.number}`;
    const { surahNumber = '?', firstVerse, lastVerse } = reference;
    return `${surahNumber}:${firstVerse}${lastVerse > firstVerse ? `-${lastVerse}` : ''}`;
  });
}

describe('findReferences', () => {
  it.each([
    '2 : 255',
    'Qur’an 2:255',
    'quran:2:255',
    'Q2.255',
    'S2, V255',
    '۲:۲۵۵',
    '২ঃ২৫৫',
    'Surah Al-Baqarah, verse 255',
    'verse 255 of al-Baqarah',
    'chapter 2 verse 255',
    'Al-Baqarah: 255',
    'سورۃ البقرہ، آیت نمبر ۲۵۵',
    'البقرہ: ۲۵۵',
    'সূরা বাকারার ২৫৫ নম্বর আয়াত',
    'Surah al-Baqarah ayat ke-255',
    'Suuradda Al-Baqara, aayadda 255aad',
    'verset 255 de la sourate 2',
  ])('reads %s as verse 2:255', (citation) => {
    expect(listCitations(`Allah is the Living (${citation}).`)).toEqual(['2:255']);
  });

  it.each([
    ['See Bukhari 1 and 9999', ['bukhari:1', 'bukhari:9999']],
    ['See Bukhari 1 and 9999 for details.', ['bukhari:1', 'bukhari:9999']],
    ['Bukhari 6,018 says so.', ['bukhari:6018']],
    ['Boukhari n° 6 018', ['bukhari:6018']],
    ['It is in Sahih Muslim (9003).', ['muslim:9003']],
    ['le hadith 203 d’Abou Daoud', ['abudawud:203']],
    ['ابوداؤد کی حدیث ۲۰۳', ['abudawud:203']],
    ['malik:1', ['malik:1']],
    ['hadith no. 9001', ['?:9001']],
    ['Bukhari, Book 2, Hadith 13', ['unresolved']],
    ['Musnad Ahmad 9001', ['unresolved']],
    ['Baqarah 200 says so.', ['2:200']],
    ['Lower your gaze (an-Nur 30).', ['24:30']],
    ['See 4:43 for this.', ['4:43']],
    ['Do not pray while drunk (4:43).', ['4:43']],
    ['115:1', ['115:1']],
    ['Surah Al-Baqarah, verses 183 to 185', ['2:183-185']],
    ['2:183, 52:48', ['2:183', '52:48']],
    ['Surah Maryam tells of this in verse 48.', ['19:48']],
    ['Verse 48 says so.', ['?:48']],
  ])('reads %j as %j', (text, expectedCitations) => {
    expect(listCitations(text)).toEqual(expectedCitations);
  });

  it.each([
    'If Fajr is at 5:30, stop eating by 5:20 am.',
    'The verse means that you stop eating by 5:20.',
    'Maghrib falls between 6:10 and 6:40 pm.',
    'It lasts from Fajr (5:30) to sunrise (6:45).',
    'A son has twice the share of a daughter (2:1), not 50:50.',
    'Recite Surah al-Ikhlas 3 times.',
    'Say Subhan Allah 33 and Allahu Akbar 34.',
    'Surah al-Fatiha has 7 verses.',
    'Al-Baqarah (2) is the longest.',
    'Surah al-Falaq, 113th of the surahs, is short.',
    'I am a 20-year-old student.',
    'Fajr: 2, Dhuhr: 4, Asr: 4.',
    'Prayer is due from every Muslim 5 times a day.',
    'Imam Ahmad (780–855) and Bukhari (810–870) were contemporaries.',
    'Zakat is 2.5% (1/40) of savings.',
    'Levez-vous à la 3e rak‘a.',
    'فجر ۵:۳۰ بجے ہے۔',
    'ফজর ৫:৩০টায় শুরু হয়।',
  ])('finds no citation in %s', (text) => {
    expect(listCitations(text)).toEqual([]);
  });

  it('reads "Surah Ha Mim Sajda" as Fussilat, not as-Sajda', () => {
    expect(findReferences('Surah Ha Mim Sajda')).toEqual([{ kind: 'surah', surahNumber: 41 }]);
  });

  it('reads every name in the table as its own surah', () => {
    const misreadNames = SURAH_NAMES.filter(
      ({ surah, name }) => listCitations(`Surah ${name}, verse 2`)[0] !== `${surah.number}:2`,
    );

    expect(misreadNames.map(({ name }) => name)).toEqual([]);
  });

  it('does not read the word after "surah" as a name that resembles it', () => {
    expect(findReferences('In this surah Allah comforts us. Which surah read first?')).toEqual([]);
  });
});
