import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { LanguageProvider } from '../../i18n/language-context';
import { HadithEvidenceCard } from './hadith-evidence-card';
import { useHadithFormatter } from './use-hadith-formatter';

const HADITH = {
  ref: 'tirmidhi:9999',
  arabicText: 'نص تجريبي',
  text: 'Synthetic English text.',
  isSummary: false,
  grade: 'sahih',
  grades: [{ grader: 'Al-Albani', grade: 'Isnaad Sahih' }],
  isDisputed: false,
  speaker: 'prophet',
};
const TRANSLATION = {
  language: 'ur',
  text: 'آزمائشی ترجمہ',
  publisher: 'Test Publisher',
  explanation: 'آزمائشی شرح',
};

function createWrapper(language) {
  return function Wrapper({ children }) {
    return <LanguageProvider language={language}>{children}</LanguageProvider>;
  };
}

function renderCard(overrides, language = 'en') {
  render(<HadithEvidenceCard evidence={{ ...HADITH, ...overrides }} />, {
    wrapper: createWrapper(language),
  });
}

function formatHadith(overrides) {
  const { result } = renderHook(useHadithFormatter, { wrapper: createWrapper('en') });
  return result.current({ ...HADITH, ...overrides });
}

it('shows only the credited translation while collapsed', () => {
  renderCard({ translation: TRANSLATION }, 'ur');

  expect(screen.getByText(TRANSLATION.text)).toBeOnTheScreen();
  expect(screen.getByText(/Test Publisher/)).toBeOnTheScreen();
  expect(screen.queryByText(HADITH.text)).toBeNull();
  expect(screen.queryByText(HADITH.arabicText)).toBeNull();
});

it.each([
  ['the English', HADITH.text],
  ['the Arabic', HADITH.arabicText],
  ['the published explanation', TRANSLATION.explanation],
  ['the grader and grade in Urdu', 'البانی: صحیح (سند)'],
  ['the numbering scheme', 'ترقیم: احمد محمد شاکر'],
])('shows %s after one tap', (_, expectedText) => {
  renderCard({ translation: TRANSLATION }, 'ur');

  fireEvent.press(screen.getByRole('button', { expanded: false }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('adds the sourced note to an abrogated report that was stored without it', () => {
  renderCard({ ref: 'tirmidhi:1444' });

  expect(screen.getByText('Contains an abrogated ruling')).toBeOnTheScreen();
  expect(screen.getByText('Source: Sunan Abi Dawud 4485')).toBeOnTheScreen();
});

it('does not name an uncertain speaker', () => {
  renderCard({ speaker: 'companionOrSuccessor', isSpeakerCertain: false });

  expect(screen.queryByText(/companion/)).toBeNull();
});

it('copies the note with its source', () => {
  expect(formatHadith({ ref: 'tirmidhi:1444' })).toMatch(
    /abrogated ruling\n.*repealed.*\nSource: Sunan Abi Dawud 4485/,
  );
});

it('copies the translation with its credit', () => {
  expect(formatHadith({ translation: TRANSLATION })).toContain(
    `${TRANSLATION.text}\nTest Publisher`,
  );
});
