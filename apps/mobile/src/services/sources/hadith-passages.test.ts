import { listHadithPassages } from './hadith-passages';

const HADITH = { text: 'English text', arabicText: 'نص', isSummary: false };
const translation = { language: 'fr', text: 'Traduction', publisher: 'Publisher' };
const variant = { ...translation, variantArabicText: 'لفظ', explanation: 'Commentaire' };
const summary = { language: 'fr', text: 'Résumé' };

it.each([
  ['a short translation', { translation, summary }, 'Traduction'],
  [
    'the summary of a long text',
    { translation: { ...translation, text: 'mot '.repeat(99) }, summary },
    'Résumé',
  ],
  ['the summary rather than a variant', { translation: variant, summary }, 'Résumé'],
  ['the summary of an untranslated text', { summary }, 'Résumé'],
  ["the model's explanation as a last resort", { explanation: 'Explication' }, 'Explication'],
  [
    'a short English text in English',
    { summary: { language: 'en', text: 'Summary' } },
    'English text',
  ],
])('leads with %s', (_, overrides, expectedText) => {
  expect(listHadithPassages({ ...HADITH, ...overrides }).main[0].text).toBe(expectedText);
});

it('follows a variant with its own Arabic', () => {
  const { main, details } = listHadithPassages({ ...HADITH, translation: variant });

  expect([...main, ...details].map(({ text }) => text)).toEqual([
    'Traduction',
    'لفظ',
    'Commentaire',
    'English text',
    'نص',
  ]);
});
