import { screen } from '@testing-library/react-native';
import { askQuestion, CONVERSATION_ROUTE, createChatMock } from '../ask-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const DISCLOSURE = /Our server passes it to Sample Model Provider/;

async function askWithConsent(consentedProvider) {
  const chat = createChatMock();
  const app = await renderApp({
    route: CONVERSATION_ROUTE,
    settings: { consentedProvider },
    aiService: { chat },
  });
  await askQuestion();
  return { ...app, chat };
}

it.each([null, 'Previous Provider'])(
  'names the provider before sending when the consent is %s',
  async (consentedProvider) => {
    const { chat } = await askWithConsent(consentedProvider);

    await screen.findByText(DISCLOSURE);

    expect(chat).not.toHaveBeenCalled();
  },
);

it('sends nothing when the user declines', async () => {
  const { chat } = await askWithConsent(null);

  await pressButton('Not now');

  await screen.findByText('Nothing was sent');
  expect(chat).not.toHaveBeenCalled();
});

it('asks only once', async () => {
  const { chat, restartApp } = await askWithConsent(null);
  await pressButton('Agree and continue');
  await screen.findByText('The four schools');

  await restartApp('/conversation/second');
  await askQuestion();

  await screen.findByText('The four schools');
  expect(chat).toHaveBeenCalledTimes(2);
});

it('asks again after consent is withdrawn in the settings', async () => {
  const { restartApp } = await renderApp({ route: '/me' });
  await pressButton('AI consent');
  await pressButton('Withdraw consent');
  await screen.findByText(/^Not given/);

  await restartApp(CONVERSATION_ROUTE);
  await askQuestion();

  expect(await screen.findByText(DISCLOSURE)).toBeOnTheScreen();
});
