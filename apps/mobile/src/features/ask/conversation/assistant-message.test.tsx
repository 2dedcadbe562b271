import { screen } from '@testing-library/react-native';
import { createFakeAnswer } from '../../../../dev/fakes/chat-service';
import { renderComponent } from '../../../../test/render-app';
import { pressButton, pressControl } from '../../../../test/user-actions';
import { AssistantMessage } from './assistant-message';

const syntheticHadith = {
  ref: 'abudawud:9999',
  arabicText: 'نص تجريبي',
  text: 'Synthetic report.',
  isSummary: false,
  grade: 'hasan',
  grades: [
    { grader: 'Grader A', grade: 'Hasan' },
    { grader: 'Grader B', grade: 'Daif' },
  ],
  isDisputed: true,
  speaker: 'companion',
};

function createHanafiSource(englishText) {
  const hanafi = { work: 'Test Manual', volume: 1, page: 7, basis: 'stated', englishText };
  return { schoolSources: { hanafi, maliki: null, shafii: null, hanbali: null } };
}

function renderAnswer(overrides, options) {
  const sections = { ...createFakeAnswer('en'), ...overrides };
  return renderComponent(
    <AssistantMessage message={{ text: sections.summary, sections }} />,
    options,
  );
}

it('puts the preferred school first and keeps all four', async () => {
  await renderAnswer({}, { settings: { defaultSchool: 'shafii' } });

  const headings = screen.getAllByText(/^(Hanafi|Maliki|Shafi'i|Hanbali)$/);

  expect(headings.map((heading) => heading.props.children)).toEqual([
    "Shafi'i",
    'Hanafi',
    'Maliki',
    'Hanbali',
  ]);
});

it('cites a sourced position and labels the others as unchecked', async () => {
  await renderAnswer(createHanafiSource('Sample Hanafi position.'));

  expect(screen.getByText('Main ruling: Test Manual, vol. 1, p. 7')).toBeOnTheScreen();
  expect(screen.getByText(/No scholar has reviewed/)).toBeOnTheScreen();
  expect(screen.getAllByText('Not checked against a manual')).toHaveLength(3);
});

it('shows the English of a translated position on request', async () => {
  await renderAnswer({ language: 'fr', ...createHanafiSource('The English original text.') });
  screen.getByText('AI translation');

  await pressButton('Show English');

  expect(screen.getByText('The English original text.')).toBeOnTheScreen();
});

it.each([
  ['each grade with its grader', { hadith: [syntheticHadith] }, 'Grader A: Hasan · Grader B: Weak'],
  ['a split grading', { hadith: [syntheticHadith] }, 'Grading disputed'],
  ["a companion's words", { hadith: [syntheticHadith] }, "A companion's words"],
  ['a hadith summary', {}, 'Summary, not a quotation'],
  ['the absence of evidence', { hadith: [] }, /No authentic hadith was found/],
  ['a question of belief', { isOutsideFiqh: true }, /outside the schools' law/],
  ['a personal case', { needsReferral: true }, /Take it to a qualified scholar/],
])('labels %s', async (_subject, overrides, expectedLabel) => {
  await renderAnswer(overrides);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('copies an answer with its references and labels', async () => {
  const { device } = await renderAnswer({ hadith: [syntheticHadith] });

  await pressButton('Copy');

  expect(device.getState().clipboardText).toMatch(
    /Qur'an 5:6.*Sunan Abi Dawud 9999 · Grading disputed.*Grader B: Weak.*Not checked against a manual.*not a fatwa/s,
  );
});

it('reports an answer with its refs and no text', async () => {
  const sendReport = jest.fn(async (_report) => undefined);
  await renderAnswer({ hadith: [] }, { aiService: { sendReport } });

  await pressButton('Report');
  await pressControl('radio', 'It is incorrect');
  await pressButton('Send report');

  await screen.findByText('Thank you. Your report was sent.');
  expect(sendReport.mock.calls[0][0]).toEqual({
    reason: 'incorrect',
    feature: 'chat',
    language: 'en',
    refs: ['quran:5:6'],
  });
});
