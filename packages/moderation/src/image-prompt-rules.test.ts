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
    ['upper case', 'AN ANGEL'],
    ['missing accents', 'le prophete'],
    ['full-width letters', 'ａｎｇｅｌ'],
    ['a zero-width space', 'pro\u200Bphet'],
    ['Arabic vowel marks and letter forms', 'نَبِي'],
  ])('ignores %s', (_variant, prompt) => {
    expect(findPromptViolation(prompt)).toBe('sacred_figure');
  });
});
