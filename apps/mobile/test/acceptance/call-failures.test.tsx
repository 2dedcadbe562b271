import { act, screen, waitFor } from '@testing-library/react-native';
import { createSqliteStorage } from '../../src/database/sqlite-storage';
import {
  ANSWER,
  CALL_ROUTE,
  CONVERSATION_ROUTE,
  createQuestionEvents,
  QUESTION,
  renderCall,
  renderConnectedCall,
  TURN_EVENTS,
} from '../call-actions';
import { createLibsqlConnection } from '../../dev/harness/libsql-connection';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

describe('a call that cannot start', () => {
  it('explains a denied microphone and links to the system settings', async () => {
    const { device } = await renderApp({
      route: CALL_ROUTE,
      deviceState: { isMicrophoneAllowed: false },
    });

    await pressButton('Open settings');

    expect(screen.getByText('Calls need the microphone')).toBeOnTheScreen();
    expect(device.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('does not connect when the microphone is in use', async () => {
    const startCapture = () => Promise.reject(new Error('AUDIO_FOCUS_ERROR'));

    const call = await renderCall({
      microphone: { requestPermission: async () => true, startCapture },
    });

    expect(await screen.findByText("The microphone couldn't start")).toBeOnTheScreen();
    expect(call.startCall).not.toHaveBeenCalled();
  });

  it("lists the languages with a voice when the user's has none", async () => {
    const serverInfo = { modelProviderName: 'A', voiceName: 'a', voiceLanguages: ['ur', 'fr'] };

    await renderApp({ route: CALL_ROUTE, aiService: { getServerInfo: async () => serverInfo } });

    expect(await screen.findByText(/Languages with a voice: Urdu, French/)).toBeOnTheScreen();
  });

  it('does not connect without consent', async () => {
    const call = await renderCall({ settings: { consentedProvider: null } });

    await pressButton('Not now');

    expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
    expect(call.startCall).not.toHaveBeenCalled();
  });

  it('connects on a retry after being offline', async () => {
    const call = await renderCall({ deviceState: { isOnline: false } });
    await screen.findByText("You're offline");
    call.device.setState({ isOnline: true });

    await pressButton('Try again');
    await call.acceptCall();

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

it("explains the server's reason for closing the call", async () => {
  const call = await renderConnectedCall();

  await call.disconnect('idle_timeout');

  expect(await screen.findByText('Nothing was heard for a while')).toBeOnTheScreen();
});

describe('a failed turn', () => {
  it('asks the user to repeat an utterance without words', async () => {
    const call = await renderConnectedCall();

    await call.emitEvents({ type: 'turn_started' }, { type: 'turn_ended' });

    expect(screen.getByText(/Please say it again/)).toBeOnTheScreen();
  });

  it('reports a model error and listens again', async () => {
    const call = await renderConnectedCall();
    const error = { code: 'model_error', message: '' } as const;

    await call.emitEvents(...createQuestionEvents(), { type: 'turn_ended', error });

    expect(screen.getByText(/couldn't be finished/)).toBeOnTheScreen();
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

describe('a finished turn', () => {
  async function renderCallWithDatabase() {
    const database = await createLibsqlConnection();
    const call = await renderConnectedCall({
      databaseStorage: createSqliteStorage(() => database),
    });
    return { call, runStatement: jest.spyOn(database, 'runAsync') };
  }

  it.each([
    ['a dropped connection', (call) => call.disconnect('connection_lost')],
    ['going offline', (call) => act(async () => call.device.setState({ isOnline: false }))],
    ['an incoming phone call', (call) => call.receivePhoneCall()],
    ['leaving the app', (call) => call.setAppState('background')],
  ])('is in the conversation after %s ends the call', async (_name, endCall) => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    await endCall(call);

    await pressButton('Open the conversation');
    await screen.findByText('Asked by voice');
    expect(screen.getByText(ANSWER.summary)).toBeOnTheScreen();
  });

  it('is in the conversation after the app is killed during playback', async () => {
    const { call, runStatement } = await renderCallWithDatabase();
    await call.emitEvents(...TURN_EVENTS);
    await waitFor(() => expect(String(runStatement.mock.calls)).toContain(ANSWER.summary));

    await call.restartApp(CONVERSATION_ROUTE);

    expect(await screen.findByText(ANSWER.summary)).toBeOnTheScreen();
  });

  it('is history for the next call', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);
    await call.disconnect('connection_lost');

    await pressButton('Call again');
    await call.acceptCall();

    expect(call.startCall.mock.lastCall[0].history).toEqual([
      { role: 'user', text: QUESTION },
      { role: 'assistant', text: ANSWER.summary },
    ]);
  });

  it('is kept until a failed save succeeds', async () => {
    const { call, runStatement } = await renderCallWithDatabase();
    runStatement.mockRejectedValue(new Error('SQLITE_FULL'));
    await call.emitEvents(...TURN_EVENTS);
    await pressButton('End call');
    await screen.findByText('Call ended');
    await screen.findByText(/isn't saved yet/);
    runStatement.mockRestore();

    await pressButton('Open the conversation');

    await screen.findByText('Asked by voice');
    expect(screen.getByText(ANSWER.summary)).toBeOnTheScreen();
  });
});
