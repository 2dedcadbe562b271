import { getTopic } from '@companion/knowledge-base/bundled-library';
import { screen, waitFor } from '@testing-library/react-native';
import { askQuestion, createChatMock, LIBRARY_QUESTION, QUESTION } from '../ask-actions';
import { createNodeBundledContent } from '../node-bundled-content';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

const topic = getTopic('wudu-sleep', 'en');
const CAIRO = {
  source: 'city',
  latitude: 30.04,
  longitude: 31.24,
  accuracyKm: 5,
  countryCode: 'EG',
};

afterEach(() => jest.useRealTimers());

async function renderLibraryAnswer() {
  const chat = createChatMock({ summary: 'The companion’s answer.' });
  const app = await renderApp({ route: '/ask', aiService: { chat } });
  await askQuestion(LIBRARY_QUESTION);
  await screen.findByText('From the library');
  return { ...app, chat };
}

it('answers a strong match with no consent and no request, and saves it', async () => {
  const aiService = { chat: jest.fn(), getServerInfo: jest.fn() };
  const { restartApp } = await renderApp({
    route: '/ask',
    settings: { consentedProvider: null },
    aiService,
  });
  await askQuestion(LIBRARY_QUESTION);
  await screen.findByText('From the library');

  await restartApp('/ask');
  await pressButton(LIBRARY_QUESTION);

  expect(await screen.findByText(topic.summary)).toBeOnTheScreen();
  expect(aiService.chat).not.toHaveBeenCalled();
  expect(aiService.getServerInfo).not.toHaveBeenCalled();
});

it('answers offline in Urdu', async () => {
  const { text, language } = getTopic('fasting-forgetful-eating', 'ur');
  await renderApp({
    route: '/ask',
    settings: { language: 'ur' },
    deviceState: { isOnline: false },
  });

  await pressButton('کیا بھول کر کھانے سے روزہ ٹوٹ جاتا ہے؟');

  expect(language).toBe('ur');
  expect(await screen.findByText(text.summary, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText(text.positions.maliki, { exact: false })).toBeOnTheScreen();
});

it('asks the companion instead with one tap', async () => {
  const { chat } = await renderLibraryAnswer();

  await pressButton('Ask the companion instead');

  await screen.findByText('The companion’s answer.');
  expect(chat.mock.calls[0][0]).toMatchObject({
    question: LIBRARY_QUESTION,
    history: [],
    skipTopicAnswer: true,
  });
});

it('sends a library answer as the history of a follow-up', async () => {
  const { chat } = await renderLibraryAnswer();

  await askQuestion('And while seated?');

  await screen.findByText('The companion’s answer.');
  expect(chat.mock.calls[0][0].history).toEqual([
    { role: 'user', text: LIBRARY_QUESTION },
    { role: 'assistant', text: topic.summary },
  ]);
});

it('shows the closest topics beside "You\'re offline"', async () => {
  await renderApp({ route: '/ask', deviceState: { isOnline: false } });

  await askQuestion(QUESTION);

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: topic.title })).toBeOnTheScreen();
});

it('opens a topic that the composer lists while the user types', async () => {
  await renderApp({ route: '/ask' });

  await enterText('Your question', 'does a nap break wuz');
  await pressButton(topic.title);

  expect(await screen.findByText(topic.positions.shafii.text)).toBeOnTheScreen();
});

it('answers "Which way is the Qibla?" with a card and no request', async () => {
  const chat = jest.fn();
  await renderApp({ route: '/ask', settings: { location: CAIRO }, aiService: { chat } });

  await askQuestion('Which way is the Qibla?');

  await screen.findByRole('button', { name: 'Ask the companion instead' });
  expect(screen.getByText('136° from north')).toBeOnTheScreen();
  expect(chat).not.toHaveBeenCalled();
});

it('answers "When is iftar?" with the time that remains', async () => {
  jest.useFakeTimers({ now: new Date('2027-02-20T17:00Z') });
  await renderApp({ route: '/ask' });

  await askQuestion('When is iftar?');

  expect(await screen.findByText('Iftar in 27 min')).toBeOnTheScreen();
});

it('bookmarks a topic that was found by its subject', async () => {
  const { restartApp } = await renderApp({ route: '/ask' });
  await pressButton('Purification');
  await pressButton(topic.title);

  await pressButton('Save topic');
  await screen.findByRole('button', { name: 'Remove from saved topics' });

  await restartApp('/topics/bookmarks');
  expect(await screen.findByRole('button', { name: topic.title })).toBeOnTheScreen();
});

it('shares a topic with its citations and caveat', async () => {
  const shareText = jest.fn(async (_text) => undefined);
  await renderApp({ route: '/topics', sharing: { shareText } });
  await enterText('Search the library', 'sleep wudu');
  await pressButton(topic.title);

  await pressButton('Share');

  await waitFor(() => expect(shareText).toHaveBeenCalled());
  expect(shareText.mock.calls[0][0]).toMatch(/Main ruling: .+, p\. \d+[^]+not a fatwa/);
});

it('names the topic and school in a report', async () => {
  const sendReport = jest.fn();
  await renderApp({ route: '/topics/wudu-sleep', aiService: { sendReport } });
  await pressButton('Report');
  await pressControl('radio', 'It is incorrect');
  await pressControl('radio', 'Maliki');

  await pressButton('Send report');

  expect(sendReport.mock.calls[0][0]).toMatchObject({ topicId: 'wudu-sleep', school: 'maliki' });
});

it('labels a topic that has no translation as English', async () => {
  const bundledContent = createNodeBundledContent({ 'topics/fr/translations': {} });

  await renderApp({ route: '/topics/wudu-sleep', settings: { language: 'fr' }, bundledContent });

  expect(await screen.findByText('Ce sujet est affiché en anglais.')).toBeOnTheScreen();
});

it('explains the schools in onboarding and accepts "I\'m not sure"', async () => {
  await renderApp({ settings: { onboarded: false } });
  await pressButton('Continue');
  await screen.findByText(/^A school \(madhhab\) is/);
  await pressControl('radio', 'Maliki');

  await pressControl('radio', "I'm not sure");

  expect(
    await screen.findByRole('radio', { name: "I'm not sure", checked: true }),
  ).toBeOnTheScreen();
});
