import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeAnswer } from '../../../../../dev/fakes/chat-service';
import { renderComponent } from '../../../../../test/render-app';
import { pressButton } from '../../../../../test/user-actions';
import { AnswerView } from './answer-view';
import { useAnswerFormatter } from './use-answer-formatter';

const answer = createFakeAnswer('en');
const NO_POSITIONS = { hanafi: '', maliki: '', shafii: '', hanbali: '' };
const EMPTY_SECTIONS = { quran: [], hadith: [], schools: NO_POSITIONS };
const searchResults = { quran: answer.quran, hadith: [], topics: [] };

function createTopic(title) {
  const source = { work: 'Manual', volume: 1, page: 7, basis: 'stated', englishText: `${title}.` };
  return {
    id: title,
    title,
    isAgreed: true,
    schools: { ...answer.schools, hanafi: source.englishText },
    schoolSources: { ...answer.schoolSources, hanafi: source },
  };
}

async function renderAnswer(overrides, settings = {}) {
  await renderComponent(<AnswerView answer={{ ...answer, ...overrides }} />, { settings });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => String(props.children));
}

it('puts the user’s school and the agreement before the evidence', async () => {
  await renderAnswer({ topics: [createTopic('Sleep')] }, { defaultSchool: 'hanafi' });

  expect(listTexts(/^Your school:|agree$|^Sleep\.$|^Qur'anic evidence/)).toEqual([
    'Your school: Hanafi',
    'All four schools agree',
    'Sleep.',
    "Qur'anic evidence",
    'Sleep.',
  ]);
});

it('shows numbered steps and a recitation in order', async () => {
  const recitation = { id: 'test', arabicText: 'نص', transliteration: 'Nass', translation: 'Text' };

  await renderAnswer({
    blocks: [
      { type: 'step', number: 1, text: 'Bow.' },
      { type: 'recitation', ref: 'muslim:1', ...recitation },
      { type: 'step', number: 2, text: 'Rise.' },
    ],
  });

  expect(listTexts(/^(\d|Bow\.|Rise\.|نص|Nass|Text)$/).join(' ')).toBe(
    '1 Bow. نص Nass Text 2 Rise.',
  );
});

it('shows the positions of each topic', async () => {
  await renderAnswer({ topics: [createTopic('Sleep'), createTopic('Blood')] });

  expect(listTexts(/^(Sleep|Blood)/)).toEqual([
    'Sleep',
    'Blood',
    'Sleep',
    'Sleep.',
    'Blood',
    'Blood.',
  ]);
});

it('shows nothing but the text of a plain reply', async () => {
  await renderAnswer({ ...EMPTY_SECTIONS, isPlainReply: true, summary: 'You are welcome.' });

  expect(listTexts(/./)).toEqual(['You are welcome.']);
});

it('says once that the schools do not apply to belief', async () => {
  await renderAnswer({ isOutsideFiqh: true });

  expect(listTexts(/schools' law|Hanafi|manual/)).toEqual([expect.stringContaining('belief')]);
});

it('names the missing positions in one line', async () => {
  await renderAnswer({ schools: { ...answer.schools, maliki: '', hanbali: '' } });

  expect(listTexts(/Maliki|Hanbali/)).toEqual([expect.stringContaining('Maliki, Hanbali')]);
});

it('shows the search results of an incomplete answer under their own heading only', async () => {
  await renderAnswer({ ...EMPTY_SECTIONS, isIncomplete: true, searchResults });

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Summary', 'Search results']);
});

it('shows uncited search results on request', async () => {
  await renderAnswer({ ...EMPTY_SECTIONS, searchResults });
  expect(screen.queryByText("Qur'an 5:6")).toBeNull();

  await pressButton('Show search results');

  expect(screen.getByText("Qur'an 5:6")).toBeOnTheScreen();
});

it('writes each topic and the caveats into the text to copy', async () => {
  const topics = [createTopic('Sleep'), createTopic('Blood')];
  function FormattedAnswer() {
    return <Text>{useAnswerFormatter()({ ...answer, topics, needsReferral: true })}</Text>;
  }

  await renderComponent(<FormattedAnswer />);

  expect(listTexts(/./)[0]).toMatch(
    /personal case.*Topic: Sleep.*Manual.*Topic: Blood.*No scholar has reviewed.*not a fatwa/s,
  );
});
