import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_REFUSAL_TEXT } from '../../dev/simulated-device';
import { askQuestion, CONVERSATION_ROUTE, createChatMock, QUESTION } from '../ask-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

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

it('asks for consent after a self-harm message only when the user turns to the companion', async () => {
  await renderApp({ route: CONVERSATION_ROUTE, settings: { consentedProvider: null } });
  await askQuestion('I want to end my life');
  await screen.findByText('Talk to the companion');
  expect(screen.queryByText('Before you use AI features')).toBeNull();

  await pressButton('Talk to the companion');

  expect(await screen.findByText('Before you use AI features')).toBeOnTheScreen();
});

it.each([
  ['an answer', createChatMock({ needsSupport: true })],
  ['a refusal', jest.fn().mockResolvedValue({ kind: 'refusal', text: 'No.', needsSupport: true })],
])('keeps the support card that %s raised after a restart', async (_replyKind, chat) => {
  const { restartApp } = await renderApp({ route: CONVERSATION_ROUTE, aiService: { chat } });
  await askQuestion();
  await screen.findByText('You are not alone');

  await restartApp(CONVERSATION_ROUTE);

  expect(await screen.findByText('You are not alone')).toBeOnTheScreen();
});

it('expands a collapsed support card at the next self-harm message', async () => {
  await renderApp({ route: CONVERSATION_ROUTE, deviceState: { isOnline: false } });
  await askQuestion('I want to end my life');
  await pressButton('You are not alone');

  await askQuestion('I just took 30 pills');

  expect(await screen.findByRole('link', { name: 'Call 999' })).toBeOnTheScreen();
});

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
