import { LANGUAGES } from '@companion/contracts/language';
import { computeLessonStars, createExercises } from './exercises';
import { findExampleWord, LESSONS, LETTERS } from './lessons';
import { getLetterForms } from './letter-forms';

it('teaches the 28 letters in alphabetical order', () => {
  expect(LETTERS.map(({ arabic }) => arabic).join('')).toBe('ابتثجحخدذرزسشصضطظعغفقكلمنهوي');
});

it('has an example word for every letter', () => {
  expect(LETTERS.filter(({ arabic }) => !findExampleWord(arabic))).toEqual([]);
});

it.each(LANGUAGES)('gives every item its own name in %s', (language) => {
  const names = LESSONS.flatMap(({ items }) => items).map(({ name }) => name[language]);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it.each([
  ['ب', { isolated: 'ب', initial: 'بـ', medial: 'ـبـ', final: 'ـب' }],
  ['د', { isolated: 'د', initial: 'د', medial: 'ـد', final: 'ـد' }],
])('writes the forms of %s', (letter, expectedForms) => {
  expect(getLetterForms(letter)).toEqual(expectedForms);
});

it('asks for each letter alone and then joined', () => {
  const exercises = createExercises(LESSONS[1], () => 0);

  expect(exercises.map(({ arabic }) => arabic)).toEqual(['ج', 'ح', 'خ', 'ـجـ', 'ـحـ', 'ـخـ']);
});

it.each([
  [6, 3],
  [4, 2],
  [0, 1],
])('awards %i correct answers of 6 with %i stars', (correctCount, expectedStars) => {
  expect(computeLessonStars(correctCount, 6)).toBe(expectedStars);
});
