import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import seedrandom from 'seedrandom';
import {
  completeScrambleRound,
  getAnswerLetters,
  pressLetters,
} from '../games/word-scramble-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

function renderScramble(options = {}) {
  return renderApp({ route: '/word-scramble/1', randomSource: seedrandom('words'), ...options });
}

it('saves the best score of a level completed offline', async () => {
  const { restartApp } = await renderScramble({
    route: '/word-scramble',
    deviceState: { isOnline: false },
  });

  await completeScrambleRound();
  await screen.findByText('New best score');
  await restartApp('/word-scramble');

  await screen.findByText(/^Best: /);
  expect(screen.getByRole('button', { name: 'Easy' })).toHaveTextContent(/Best: \d{3}$/);
});

it('reports a wrong order with a message and a haptic', async () => {
  const { device } = await renderScramble();

  pressLetters(getAnswerLetters().reverse());

  expect(screen.getByText('Not yet. Try another order.')).toBeOnTheScreen();
  expect(device.getState().hapticEffects.at(-1)).toBe('error');
});

it('accepts the word after a wrong order is cleared', async () => {
  await renderScramble();
  pressLetters(getAnswerLetters().reverse());

  await pressButton('Clear letters');
  pressLetters(getAnswerLetters());

  expect(screen.getByRole('button', { name: 'Next word' })).toBeOnTheScreen();
});

it.each([/^Box 1: /, 'Remove last letter'])(
  'removes a placed letter with %s',
  async (buttonName) => {
    await renderScramble();
    pressLetters(getAnswerLetters().slice(0, 1));

    await pressButton(buttonName);

    expect(screen.getByLabelText('Box 1: empty')).toBeOnTheScreen();
  },
);

it('locks the first letter with a hint', async () => {
  await renderScramble();

  await pressButton('Hint');

  expect(screen.getByLabelText(`Box 1: ${getAnswerLetters()[0]}`)).toBeDisabled();
});

it('asks before leaving a round that has points', async () => {
  await renderScramble({ route: '/word-scramble' });
  await pressButton('Easy');
  pressLetters(getAnswerLetters());

  await act(async () => router.back());

  expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
});

it('starts with an unseen word on Play again', async () => {
  await renderScramble({ route: '/word-scramble', randomSource: () => 0 });
  await completeScrambleRound();
  await screen.findByText('New best score');
  const solvedWords = screen.getAllByText(/^[A-Z]{3,}$/).map(({ props }) => props.children);

  await pressButton('Play again');

  expect(solvedWords).not.toContain(getAnswerLetters().join(''));
});

it.each([
  ['ur', 'حرف', 'اگلا لفظ'],
  ['bn', 'অক্ষর', 'পরের শব্দ'],
  ['ms', 'Huruf', 'Perkataan seterusnya'],
  ['so', 'Xarafka', 'Erayga xiga'],
  ['fr', 'Lettre', 'Mot suivant'],
])('accepts a hard word in %s', async (language, tileLabelPrefix, nextLabel) => {
  await renderScramble({ route: '/word-scramble/3', settings: { language } });

  pressLetters(getAnswerLetters(language), tileLabelPrefix);

  expect(screen.getByRole('button', { name: nextLabel })).toBeOnTheScreen();
});
