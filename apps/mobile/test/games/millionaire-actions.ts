import { screen } from '@testing-library/react-native';
import { LEVEL_COUNT } from '../../src/features/play/millionaire/ladder';
import { listQuestions } from '../../src/features/play/millionaire/question-packs';
import { formatOption } from '../../src/features/play/millionaire/question-schema';
import { pressButton, pressControl } from '../user-actions';

export function getVisibleQuestion(language = 'en') {
  const headings = screen.getAllByRole('heading').map(({ props }) => String(props.children));
  return listQuestions().find(({ prompt }) => headings.includes(prompt[language]));
}

export async function submitOption(option) {
  await pressControl('radio', formatOption(option, 'en'));
  await pressButton('Final answer');
}

/** Answers `levelCount` questions correctly and opens the next one. */
export async function passLevels(levelCount: number) {
  for (let index = 0; index < levelCount; index++) {
    await submitOption(getVisibleQuestion().answer);
    await pressButton('Next question');
  }
}

/** Plays from the start screen to the result screen without a wrong answer. */
export async function completeMillionaireRound() {
  await pressButton('Start');
  await passLevels(LEVEL_COUNT - 1);
  await submitOption(getVisibleQuestion().answer);
  await pressButton('See result');
}
