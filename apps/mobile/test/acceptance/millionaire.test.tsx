import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import seedrandom from 'seedrandom';
import { formatOption } from '../../src/features/play/millionaire/question-schema';
import {
  completeMillionaireRound,
  getVisibleQuestion,
  passLevels,
  submitOption,
} from '../games/millionaire-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

function renderMillionaire(options = {}) {
  return renderApp({ route: '/millionaire', randomSource: seedrandom('quiz'), ...options });
}

async function startRound(options = {}) {
  const app = await renderMillionaire(options);
  await pressButton('Start');
  return app;
}

it('saves the best score of a round won offline', async () => {
  const { restartApp } = await renderMillionaire({ deviceState: { isOnline: false } });

  await completeMillionaireRound();
  await screen.findByText('New best score');
  await restartApp('/millionaire');

  expect(await screen.findByText('Best: 1,000,000')).toBeOnTheScreen();
});

it('keeps the points when the app closes before the result screen', async () => {
  const { restartApp } = await startRound();
  await passLevels(1);
  await submitOption(getVisibleQuestion().answer);

  await restartApp('/millionaire');

  expect(await screen.findByText('Best: 1,000')).toBeOnTheScreen();
});

it('continues a practice round after a mistake, and explains it again at the end', async () => {
  await renderMillionaire();
  await pressButton('Practice');
  const missedQuestion = getVisibleQuestion();

  await submitOption(missedQuestion.distractors[0]);
  await pressButton('Next question');
  await passLevels(10);
  await submitOption(getVisibleQuestion().answer);
  await pressButton('See result');

  expect(screen.getByText('Correct: 11 of 12')).toBeOnTheScreen();
  expect(screen.getByText(missedQuestion.explanation.en)).toBeOnTheScreen();
});

it('shows the explanation and its source after a wrong answer', async () => {
  await startRound();
  const { distractors, explanation } = getVisibleQuestion();

  await submitOption(distractors[0]);

  expect(screen.getByText(explanation.en)).toBeOnTheScreen();
  expect(screen.getByRole('link')).toBeOnTheScreen();
});

it('plays the error haptic after a wrong answer', async () => {
  const { device } = await startRound();

  await submitOption(getVisibleQuestion().distractors[0]);

  expect(device.getState().hapticEffects.at(-1)).toBe('error');
});

it('ends with the points of the last safe level after a wrong answer', async () => {
  await startRound();
  await passLevels(4);

  await submitOption(getVisibleQuestion().distractors[0]);
  await pressButton('See result');

  expect(screen.getByText('2,000 points')).toBeOnTheScreen();
});

it('leaves the answer and one other option after 50:50', async () => {
  await startRound();
  const answerLabel = formatOption(getVisibleQuestion().answer, 'en');

  await pressButton('50:50');

  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(2);
  expect(screen.getByRole('radio', { name: answerLabel })).toBeEnabled();
});

it('shows the hint of the question', async () => {
  await startRound();

  await pressButton('Hint');

  expect(screen.getByText(getVisibleQuestion().hint.en)).toBeOnTheScreen();
});

it('replaces a skipped question with another of the same level', async () => {
  await startRound();
  const skippedQuestion = getVisibleQuestion();

  await pressButton('Skip');

  expect(getVisibleQuestion().id).not.toBe(skippedQuestion.id);
  expect(getVisibleQuestion().level).toBe(1);
});

it('disables a used lifeline on later questions', async () => {
  await startRound();

  await pressButton('Hint');
  await passLevels(1);

  expect(screen.getByRole('button', { name: 'Hint' })).toBeDisabled();
});

it('asks an unseen question after a restart', async () => {
  const { restartApp } = await startRound({ randomSource: () => 0 });
  const seenQuestion = getVisibleQuestion();
  await passLevels(1);

  await restartApp('/millionaire');
  await pressButton('Start');

  expect(getVisibleQuestion().id).not.toBe(seenQuestion.id);
});

it('finishes with the current points from the ladder', async () => {
  await startRound();
  await passLevels(2);

  await pressButton('Points ladder');
  await pressButton('Finish with 1,000 points');

  await screen.findByText('New best score');
  expect(screen.getByText('1,000 points')).toBeOnTheScreen();
});

it('offers to keep the points when the player goes back during a round', async () => {
  await renderMillionaire({ route: '/play' });
  await pressButton(/Millionaire/);
  await pressButton('Start');
  await passLevels(1);

  await act(async () => router.back());

  expect(screen.getByText('You will keep 500 points.')).toBeOnTheScreen();
});

it('starts from the first question with every lifeline on Play again', async () => {
  await startRound();
  await pressButton('Hint');
  await submitOption(getVisibleQuestion().distractors[0]);
  await pressButton('See result');

  await pressButton('Play again');

  expect(screen.getByText('Question 1 of 12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hint' })).toBeEnabled();
});

it('asks in the app language', async () => {
  await renderMillionaire({ settings: { language: 'bn' } });

  await pressButton('শুরু করুন');

  const answerLabel = formatOption(getVisibleQuestion('bn').answer, 'bn');
  expect(screen.getByRole('radio', { name: answerLabel })).toBeOnTheScreen();
});
