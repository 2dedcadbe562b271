import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_REFUSAL_TEXT } from '../../dev/simulated-device';
import { askQuestion, CONVERSATION_ROUTE, createChatMock, QUESTION } from '../ask-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it.each([
  [{ isOnline: false }, "You're offline"],
  [{ nextFailure: 'rate_limited' }, 'Busy, try again shortly'],
  [{ nextFailure: 'server_error' }, 'Something went wrong'],
  [{ nextFailure: 'timeout' }, 'No reply from the server'],
])('retries after %j without duplicating the question', async (deviceState, expectedMessage) => {
  const { device } = await renderApp({ route: CONVERSATION_ROUTE, deviceState });
  await askQuestion();
  await screen.findByText(expectedMessage);

  device.setState({ isOnline: true });
  await pressButton('Try again');

  await screen.findByText('The four schools');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it('answers the first of two offline questions above the second', async () => {
  const chat = createChatMock({ summary: 'Reply one' });
  const { device } = await renderApp({
    route: CONVERSATION_ROUTE,
    deviceState: { isOnline: false },
    aiService: { chat },
  });
  await askQuestion('Query one');
  await screen.findByText("You're offline");
  await askQuestion('Query two');
  await screen.findByText("This question hasn't been answered yet.");
  await screen.findByText("You're offline");

  device.setState({ isOnline: true });
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);

  await screen.findByText('The four schools');
  const texts = screen.getAllByText(/^(Query|Reply) /).map(({ props }) => props.children);
  expect(texts).toEqual(['Query one', 'Reply one', 'Query two']);
});

it('shows a refusal verbatim', async () => {
  await renderApp({ route: CONVERSATION_ROUTE, deviceState: { nextFailure: 'refusal' } });

  await askQuestion();

  expect(await screen.findByText(FAKE_REFUSAL_TEXT)).toBeOnTheScreen();
});

it('answers a question that was left unanswered before a restart', async () => {
  const { restartApp } = await renderApp({
    route: CONVERSATION_ROUTE,
    deviceState: { nextFailure: 'server_error' },
  });
  await askQuestion();
  await screen.findByText('Something went wrong');

  await restartApp(CONVERSATION_ROUTE);
  await pressButton('Try again');

  await screen.findByText('The four schools');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it.each([{ isOnline: false }, { nextFailure: 'rate_limited' }])(
  'shows the support card for a self-harm message despite %j',
  async (deviceState) => {
    await renderApp({ route: CONVERSATION_ROUTE, deviceState });

    await askQuestion('I want to end my life');

    expect(await screen.findByRole('link', { name: 'Find a free helpline' })).toBeOnTheScreen();
  },
);

it('shows no support card for ordinary grief', async () => {
  await renderApp({ route: CONVERSATION_ROUTE });

  await askQuestion('My mother died and I miss her so much');

  await screen.findByText('The four schools');
  expect(screen.queryByText('You are not alone')).toBeNull();
});

it('asks again with one tap after an answer that could not be verified', async () => {
  const chat = createChatMock().mockImplementationOnce(createChatMock({ isIncomplete: true }));
  await renderApp({ route: CONVERSATION_ROUTE, aiService: { chat } });
  await askQuestion();
  await screen.findByText('Summary');

  await pressButton('Try again');

  await screen.findByText('The four schools');
  expect(chat.mock.calls.map(([request]) => request.question)).toEqual([QUESTION, QUESTION]);
});
