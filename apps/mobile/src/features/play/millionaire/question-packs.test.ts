import { LANGUAGES } from '@companion/contracts/language';
import { LEVELS } from './ladder';
import { listQuestions } from './question-packs';
import { questionPackSchema } from './question-schema';

const questions = listQuestions();

it.each(LEVELS)('has at least 15 questions at level %i', (level) => {
  expect(questions.filter((question) => question.level === level).length).toBeGreaterThanOrEqual(
    15,
  );
});

it('has a unique ID for each question', () => {
  expect(new Set(questions.map(({ id }) => id)).size).toBe(questions.length);
});

it.each(LANGUAGES)('has a unique prompt for each question in %s', (language) => {
  expect(new Set(questions.map(({ prompt }) => prompt[language])).size).toBe(questions.length);
});

it.each([
  ['a distractor that equals the answer', { answer: 5, distractors: [5, 6, 7] }],
  ['two distractors', { distractors: [6, 7] }],
  ['level 13', { level: 13 }],
  ['an untranslated hint', { hint: { en: 'A hint' } }],
  ['no search terms', { evidence: { searchTerms: [] } }],
  ['a verse that does not exist', { ref: 'quran:1:8' }],
])('rejects a question with %s', (_, overrides) => {
  expect(questionPackSchema.safeParse([{ ...questions[0], ...overrides }]).success).toBe(false);
});
