import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/render-app';
import { ResultView } from './result-view';

const TEXT = 'A synthetic line';
const COMPARISON = {
  language: 'en' as const,
  quotation: [
    { text: 'A synthetic ', isDifferent: false },
    { text: 'line', isDifferent: true },
  ],
  source: [
    { text: 'A synthetic ', isDifferent: false },
    { text: 'row', isDifferent: true },
  ],
};
const EVIDENCE = {
  ref: 'bukhari:9001',
  arabicText: '',
  text: 'A synthetic row.',
  isSummary: false,
  grade: 'sahih' as const,
  grades: [],
  isDisputed: false,
  speaker: 'prophet' as const,
};

it.each(['line', 'row'])('underlines the differing word "%s"', async (word) => {
  const source = { kind: 'hadith' as const, evidence: EVIDENCE };

  await renderComponent(
    <ResultView result={{ status: 'close', text: TEXT, source, comparison: COMPARISON }} />,
  );

  expect(await screen.findByText(word)).toHaveStyle({ textDecorationLine: 'underline' });
});

it.each([
  ['prophet', true, /goes back to the Prophet/],
  ['companion', true, /not of the Prophet/],
  ['prophet', false, /cannot tell whose words/],
] as const)(
  'describes the speaker %s when certainty is %s',
  async (speaker, isSpeakerCertain, expectedText) => {
    const source = {
      kind: 'hadith' as const,
      evidence: { ...EVIDENCE, speaker, isSpeakerCertain },
    };

    await renderComponent(<ResultView result={{ status: 'found', text: TEXT, source }} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('names the graders of a weak report', async () => {
  const report = { ref: 'tirmidhi:9002', grades: [{ grader: 'A grader', grade: 'Daif' }] };

  await renderComponent(
    <ResultView
      result={{ status: 'weak', text: TEXT, isExact: true, comparison: COMPARISON, ...report }}
    />,
  );

  expect(await screen.findByText('Found, but graded weak')).toBeOnTheScreen();
  expect(screen.getByText('A grader: Weak')).toBeOnTheScreen();
});
