import { screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/database/records';
import { lessonStarsKind } from '../../src/features/play/letters/record-kinds';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

const CORRECT_ANSWERS = ['Fatha: ba', 'Kasra: bi', 'Damma: bu'];

/** A constant random source asks for the items in the lesson's order. */
async function startVowelExercises(options = {}) {
  const app = await renderApp({
    route: '/letters/short-vowels',
    randomSource: () => 0,
    ...options,
  });
  for (const name of ['Next', 'Next', 'Now you try']) await pressButton(name);
  return app;
}

async function submitAnswers(answers) {
  for (const answer of answers) {
    await pressControl('radio', answer);
    await pressButton('Continue');
  }
}

it('teaches the name, forms and a Qur’anic word of a letter while offline', async () => {
  await renderApp({ route: '/play', deviceState: { isOnline: false } });

  for (const name of ['Arabic letters', 'Start learning', 'Next']) await pressButton(name);

  expect(screen.getByRole('heading', { name: 'Ba' })).toBeOnTheScreen();
  expect(screen.getByText('ـبـ')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /3:96/ })).toBeOnTheScreen();
});

it('shows the correct answer after a mistake', async () => {
  await startVowelExercises();

  await pressControl('radio', 'Kasra: bi');

  expect(screen.getByText('Good try! The answer: Fatha: ba')).toBeOnTheScreen();
});

it('keeps the stars of a finished lesson after a restart', async () => {
  const { restartApp } = await startVowelExercises();

  await submitAnswers(CORRECT_ANSWERS);
  await restartApp('/letters');

  expect(await screen.findByRole('button', { name: 'Lesson 8, 3 of 3 stars' })).toBeOnTheScreen();
});

it('keeps the most stars when a repeated lesson earns fewer', async () => {
  const { restartApp } = await startVowelExercises({
    seed: (database) => createRecordStore(database, lessonStarsKind).saveRecord('short-vowels', 2),
  });

  await submitAnswers(['Kasra: bi', 'Damma: bu', 'Fatha: ba']);
  await restartApp('/letters');

  expect(await screen.findByRole('button', { name: 'Lesson 8, 2 of 3 stars' })).toBeOnTheScreen();
});

it('continues with the next lesson', async () => {
  await startVowelExercises();
  await submitAnswers(CORRECT_ANSWERS);

  await pressButton('Next lesson');

  expect(await screen.findByRole('heading', { name: 'Long a: baa' })).toBeOnTheScreen();
});
