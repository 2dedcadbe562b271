import englishTexts from '../locales/en.json';
import { MOTIFS } from './motif';

it('has a label for each motif', () => {
  expect(Object.keys(englishTexts.motifs).sort()).toEqual(Object.keys(MOTIFS).sort());
});
