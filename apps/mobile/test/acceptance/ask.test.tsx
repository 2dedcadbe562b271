import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeAnswer } from '../../dev/fakes/chat-service';
import {
  askQuestion,
  CONVERSATION_ROUTE,
  createChatMock,
  LIBRARY_QUESTION,
  QUESTION,
} from '../ask-actions';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

const sampleAnswer = createFakeAnswer('en');

async function renderPendingAnswer() {
  const chat = jest.fn((_request, _options) => new Promise(() => undefined));
  await renderApp({ route: CONVERSATION_ROUTE, aiService: { chat } });
  await askQuestion();
  await waitFor(() => expect(chat).toHaveBeenCalled());
  return chat.mock.calls[0][1];
}

it('answers the first question with a summary, evidence and four school sections', async () => {
  await renderApp();
  await pressControl('tab', 'Ask');
  await screen.findByText('Ask your first question');

  await askQuestion('Is wudu broken by sleeping?');

  await screen.findByText('The four schools');
  for (const name of [
    'Summary',
    "Qur'anic evidence",
    'Hadith evidence',
    'Hanafi',
    'Maliki',
    "Shafi'i",
    'Hanbali',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText(/^Qur'an 5:6/)).toBeOnTheScreen();
  expect(screen.getByText('Sahih Muslim 376c')).toBeOnTheScreen();
  expect(screen.getByText(/ask a qualified scholar/)).toBeOnTheScreen();
});

it('sends the earlier turns with a follow-up', async () => {
  const chat = createChatMock({ summary: 'First summary.' });
  await renderApp({ route: CONVERSATION_ROUTE, aiService: { chat } });
  await askQuestion();
  await screen.findByText('The four schools');

  await askQuestion('And while seated?');

  await waitFor(() => expect(chat).toHaveBeenCalledTimes(2));
  expect(chat.mock.calls[1][0].history).toEqual([
    { role: 'user', text: QUESTION },
    { role: 'assistant', text: 'First summary.' },
  ]);
});

it('shows sources and the summary while they stream', async () => {
  const { onSources, onSummaryDelta } = await renderPendingAnswer();

  act(() => {
    onSources(sampleAnswer);
    onSummaryDelta('First sentence. ');
    onSummaryDelta('Second sentence.');
  });

  expect(screen.getByText("Qur'an 5:6")).toBeOnTheScreen();
  expect(screen.getByText('First sentence. Second sentence.')).toBeOnTheScreen();
});

it('aborts the request on Stop and keeps the question', async () => {
  const { signal } = await renderPendingAnswer();

  await pressButton('Stop');

  expect(signal.aborted).toBe(true);
  expect(await screen.findByText("This question hasn't been answered yet.")).toBeOnTheScreen();
});

it('blocks a question over 2,000 characters without cutting it', async () => {
  await renderApp({ route: CONVERSATION_ROUTE });

  await enterText('Your question', 'a'.repeat(2001));

  expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks before leaving with an unsent question', async () => {
  await renderApp({ route: '/ask' });
  act(() => router.push(CONVERSATION_ROUTE));
  await enterText('Your question', 'Unsent');

  act(() => router.back());

  expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
});

it('lists conversations newest first', async () => {
  const { restartApp } = await renderApp({ route: '/conversation/first' });
  await askQuestion('Older topic');
  await screen.findByText('The four schools');
  await restartApp('/conversation/second');
  await askQuestion('Newer topic');
  await screen.findByText('The four schools');

  await restartApp('/ask');

  const titles = await screen.findAllByText(/er topic$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Newer topic', 'Older topic']);
});

it('deletes a conversation that has a draft after one confirmation', async () => {
  await renderApp({ route: '/ask' });
  await pressButton(LIBRARY_QUESTION);
  await screen.findByText('The four schools');
  await enterText('Your question', 'Unsent');

  await pressButton('Delete conversation');
  await pressButton('Delete');

  expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
  expect(screen.queryByText('Leave without sending?')).toBeNull();
});

it('saves an answer that arrives after the user went back', async () => {
  let resolveChat;
  const chat = jest.fn(() => new Promise((resolve) => (resolveChat = resolve)));
  await renderApp({ route: '/ask', aiService: { chat } });
  await askQuestion();
  await waitFor(() => expect(chat).toHaveBeenCalled());

  act(() => router.back());
  await act(async () => resolveChat({ kind: 'answer', answer: sampleAnswer }));

  await pressButton(QUESTION);
  expect(await screen.findByText(sampleAnswer.summary)).toBeOnTheScreen();
});

it('finds a conversation by a word of its answer', async () => {
  const chat = createChatMock({ summary: 'It depends on the posture.' });
  const { restartApp } = await renderApp({ route: '/ask', aiService: { chat } });
  await askQuestion();
  await screen.findByText('The four schools');
  await restartApp('/conversations');

  await enterText('Search your conversations', 'camel');
  await screen.findByText('No conversation found');
  await enterText('Search your conversations', 'POSTUR');

  expect(await screen.findByRole('button', { name: QUESTION })).toBeOnTheScreen();
});
