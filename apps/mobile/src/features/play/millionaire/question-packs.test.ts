import { LANGUAGES } from '@companion/contracts/language';
import { LEVELS } from './ladder';
import { listQuestions } from './question-packs';
import { questionPackSchema } from './question-schema';

const questions = listQuestions();

it.each(LEVELS)('has at least 25 questions at level %i', (level) => {
  expect(questions.filter((question) => question.level === level).length).toBeGreaterThanOrEqual(
    25,
  );
});

it('has a unique ID for each question', () => {
  expect(new Set(questions.map(({ id }) => id)).size).toBe(questions.length);
});

it.each(LANGUAGES)('has a unique prompt for each question in %s', (language) => {
  expect(new Set(questions.map(({ prompt }) => prompt[language])).size).toBe(questions.length);
});

it.each([
  ['ms', /a\.s\.|r\.a\./],
  ['so', /\((CS|RC)\)/],
])('has an honorific in %s wherever Urdu has one', (language, honorificPattern) => {
  const texts = questions
    .flatMap(({ prompt, answer, distractors, hint, explanation }) => [
      prompt,
      answer,
      ...distractors,
      hint,
      explanation,
    ])
    .filter((text) => /\u0611|\u0613/.test(text.ur))
    .map((text) => text[language]);

  expect(texts.filter((text) => !honorificPattern.test(text))).toEqual([]);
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
