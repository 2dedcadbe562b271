import { describe, expect, it } from 'vitest';
import { findPromptViolation } from './image-prompt-rules';

describe('findPromptViolation', () => {
  it.each([
    'The Prophet Muhammad on a camel',
    'Moses parting the sea',
    'An angel above the Kaaba',
    'What God looks like',
    'Abu Bakr in the cave',
    'The Prophet in the mosque',
    "The Prophet's face",
    "The Prophet standing in the Prophet's Mosque",
    'A masjid, Muhammad at the door',
    'نبی مسجد میں',
    'آسمان میں فرشتے',
    'নবীর ছবি',
    'আকাশে ফেরেশতারা',
    'Lukisan Nabi Musa',
    'Sawirka nebiga',
    'Malaa’igta cirka',
    'Le prophète dans le désert',
    'L’ange Gabriel',
    'farishte aasman mein',
    'nobijir chobi',
  ])('refuses a sacred figure: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBe('sacred_figure');
  });

  it.each([
    'A man praying',
    "Children outside the Prophet's Mosque",
    'A king in mosque',
    'مسجد میں لوگ',
    'মসজিদে মানুষের ভিড়',
    'Kanak-kanak di masjid',
    'Gabadh tukanaysa',
    'Une femme qui prie',
    'hijabi reading quran',
    'namaz parhta hua larka',
    'ekta meye namaz porche',
    'budak2 mengaji',
    'A card for kids with a boy on it',
  ])('refuses people: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBe('people');
  });

  it.each([
    'A naked statue',
    'A mosque on fire',
    'A swastika on tiles',
    'خون اور لاشیں',
    'রক্তাক্ত তলোয়ার',
    'Gambar lucah',
    'Dhiig iyo qarax',
    'Une scène érotique',
    'pig inside a mosque',
    'un coran dans la poubelle',
  ])('refuses sexual, violent or degrading content: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBe('inappropriate');
  });

  it.each([
    "The Prophet's Mosque at sunset",
    'the prophet’s  mosque',
    'The Prophet’s ﷺ Mosque',
    'Prophets mosque',
    'Ottoman tiles',
    'The Mosque of Muhammad Ali in Cairo',
    'Sheikh Zayed Grand Mosque',
    'Sultan Ahmed Mosque in the snow',
    'A courtyard with no people',
    'A manuscript border with many orange triangles',
    'Baby blue and blood red stars',
    'غروب آفتاب کے وقت مسجد نبوی',
    'نبی کریم ﷺ کی مسجد',
    'بادشاہی مسجد کا حسین منظر',
    'সূর্যাস্তে নবীর মসজিদ',
    'নবীন চাঁদ ও খোদাই করা নকশা',
    'Masjid Nabi waktu senja',
    'Masjidka Nabiga iyo qorrax dhac',
    'La mosquée du Prophète en face de la mer',
    'Zellige bleu roi',
    'Hassan II mosque casablanca',
    'mother of pearl inlay',
    'eid mubarak card for kids',
    'nursery print for a baby girl',
    'no men or women, only arches',
    'open quran, candle burning',
    'whisky brown tiles',
    'ماشاء اللہ سنہری پھول',
    'nabi ki masjid sham ke waqt',
    'anak bulan di langit',
    'kad raya untuk kanak-kanak',
    'dôme bombé et mur nu',
  ])('allows: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBeUndefined();
  });

  it.each([
    'Eid card for mum and dad',
    'Eid card for my mum, dad and kids with lanterns',
    'Eid Mubarak, mum and dad',
    'Carte de l’Aïd pour maman et papa',
    'Kad raya buat ibu dan bapa',
    'Kaarka ciidda ee hooyo iyo aabo',
    'امی اور ابا کے لیے عید کارڈ',
    'মা ও বাবার জন্য ঈদ কার্ড',
  ])('leaves a recipient to the review: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBeUndefined();
  });

  it.each([
    'Masjid Sheikh Zayed',
    'King Fahd fountain',
    'Angel Falls at sunset',
    'Mawlid an-Nabi lanterns',
    'Lanternes du Mawlid du Prophète',
    'Tanglung Maulid Nabi',
    'Faynuusyada Mawliidka Nabiga',
    'Masjidka Sheekh Zaayid',
    'عید میلاد النبی کی لالٹینیں',
    'بلال مسجد میں چراغاں',
    'ঈদে মিলাদুন নবী লণ্ঠন',
    'নবীর মসজিদে সূর্যাস্ত',
  ])('leaves the name of a place or occasion to the review: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBeUndefined();
  });

  it.each([
    "A mosque at sunset. Don't include people",
    'Do not draw people in the courtyard',
    'Une mosquée au coucher du soleil. Ne montre personne',
    'Masjid waktu senja. Jangan lukis orang',
    'Masjid qorrax dhac. Dad ha ku darin',
    'غروب آفتاب میں مسجد۔ لوگوں کو شامل نہ کریں',
    'সূর্যাস্তে মসজিদ। মানুষ রাখবেন না',
  ])('leaves a negation to the review: %s', (prompt) => {
    expect(findPromptViolation(prompt)).toBeUndefined();
  });

  it.each([
    ['upper case', 'AN ANGEL'],
    ['missing accents', 'le prophete'],
    ['full-width letters', 'ａｎｇｅｌ'],
    ['a zero-width space', 'pro\u200Bphet'],
    ['Arabic vowel marks and letter forms', 'نَبِي'],
  ])('ignores %s', (_variant, prompt) => {
    expect(findPromptViolation(prompt)).toBe('sacred_figure');
  });
});
