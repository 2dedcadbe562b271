import { fireEvent, screen } from '@testing-library/react-native';
import {
  ANSWER,
  CALL_ROUTE,
  createQuestionEvents,
  QUESTION,
  renderCall,
  renderConnectedCall,
  TURN_EVENTS,
} from '../call-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

describe('a call', () => {
  it('starts from Ask and ends in a conversation with the spoken turn and its sources', async () => {
    await renderApp({ route: '/ask' });
    await pressButton('Start a voice call');
    await screen.findByText('Speaking', {}, { timeout: 60_000 });

    await pressButton('End call');

    expect(await screen.findByText('Asked by voice')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /^Qur'an 5:6/ })).toBeOnTheScreen();
  });

  it('says that the voice is synthetic', async () => {
    await renderConnectedCall();

    expect(screen.getByText('AI companion with a synthetic voice')).toBeOnTheScreen();
  });

  it.each([
    ['Listening', []],
    ['Thinking', createQuestionEvents()],
    ['Speaking', TURN_EVENTS],
  ])('shows the %s state', async (expectedStatus, events) => {
    const call = await renderConnectedCall();

    await call.emitEvents(...events);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('shows the question and only the sentences spoken so far', async () => {
    const call = await renderConnectedCall();

    await call.emitEvents(...TURN_EVENTS);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText('First sentence.')).toBeOnTheScreen();
  });

  it('shows the whole answer after a tap interrupts it', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    fireEvent.press(screen.getByText('Tap to interrupt'));

    expect(screen.getByText(ANSWER.summary)).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const { device } = await renderConnectedCall();

    expect(device.getState().wakeLockCount).toBe(1);
  });

  it('releases the microphone, the socket, the player and the screen when it ends', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    await pressButton('End call');

    expect(call.isMicrophoneOpen()).toBe(false);
    expect(call.isConnected()).toBe(false);
    expect(call.playback.stop).toHaveBeenCalled();
    expect(call.device.getState().wakeLockCount).toBe(0);
  });
});

describe('billing', () => {
  it('charges for each minute after the free ones', async () => {
    const call = await renderConnectedCall({ gems: 20 });

    await call.advanceClock('4:00');

    await screen.findByLabelText('Call time 4:00');
    expect(screen.getByText('1 gem a minute, 18 gems left')).toBeOnTheScreen();
  });

  it('shares the free minutes between calls, also after the app is killed', async () => {
    const call = await renderConnectedCall();
    await call.advanceClock('1:10');
    await screen.findByLabelText('Call time 1:10');

    await call.restartApp(CALL_ROUTE);
    await call.acceptCall();

    expect(await screen.findByText(/^1:50 free today/)).toBeOnTheScreen();
  });

  it('charges on connection when the free minutes are used', async () => {
    await renderConnectedCall({ gems: 5, usedFreeSeconds: 180 });

    expect(await screen.findByText(/4 gems left/)).toBeOnTheScreen();
  });

  it('charges nothing for a call that never connects', async () => {
    const call = await renderCall({ gems: 5, usedFreeSeconds: 180 });
    await call.waitUntilConnecting();

    await call.disconnect('unreachable');

    await call.restartApp('/');
    expect(await screen.findByLabelText('5 gems')).toBeOnTheScreen();
  });

  it.each([
    [0, '2:00', /no gems left/],
    [2, '4:00', /no gems left/],
    [12, '14:00', /a call ends after 15 minutes/],
  ])('with %i gems warns at %s', async (gems, time, expectedWarning) => {
    const call = await renderConnectedCall({ gems });

    await call.advanceClock(time);

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  });

  it('does not warn while more than a minute remains', async () => {
    const call = await renderConnectedCall({ gems: 12 });

    await call.advanceClock('13:59');

    await screen.findByLabelText('Call time 13:59');
    expect(screen.queryByText(/Last minute/)).toBeNull();
  });

  it('explains the end of a call at 15:00', async () => {
    const call = await renderConnectedCall();

    await call.disconnect('time_limit');

    expect(await screen.findByText(/A call lasts up to 15 minutes/)).toBeOnTheScreen();
  });
});

describe('with a balance of zero', () => {
  it('ends the call at 3:00', async () => {
    const call = await renderConnectedCall({ gems: 0 });

    await call.advanceClock('3:00');

    expect(await screen.findByText("You're out of gems")).toBeOnTheScreen();
    expect(call.isConnected()).toBe(false);
  });

  it('offers the store instead of a call once the free minutes are used', async () => {
    const call = await renderCall({ gems: 0, usedFreeSeconds: 180 });

    await pressButton('Get gems');

    expect(await screen.findByText('0 gems')).toBeOnTheScreen();
    expect(call.startCall).not.toHaveBeenCalled();
  });

  it('offers the call again once gems are added', async () => {
    const call = await renderCall({ gems: 0, usedFreeSeconds: 180 });
    await screen.findByText("You're out of gems");

    jest.useFakeTimers({ now: Date.now() + DAY_MS });
    await call.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Call again' })).toBeOnTheScreen();
  });
});

describe('after a message about self-harm', () => {
  async function renderSelfHarmCall() {
    const call = await renderConnectedCall({ gems: 0 });
    await call.emitEvents(...createQuestionEvents('I want to kill myself'));
    return call;
  }

  it('shows the support card before any answer', async () => {
    await renderSelfHarmCall();

    expect(screen.getByText('You are not alone')).toBeOnTheScreen();
  });

  it('warns of the end of the call without asking for gems', async () => {
    const call = await renderSelfHarmCall();

    await call.advanceClock('2:30');

    expect(await screen.findByText(/^This call ends within a minute/)).toBeOnTheScreen();
  });

  it('shows the support card and not the store when the gems run out', async () => {
    const call = await renderSelfHarmCall();

    await call.advanceClock('3:00');

    await screen.findByText(/call time is over/);
    expect(screen.getByText('You are not alone')).toBeOnTheScreen();
    expect(screen.queryByText(/gem/)).toBeNull();
  });

  it('shows the support card in the conversation’s next call', async () => {
    const call = await renderSelfHarmCall();
    await call.advanceClock('3:00');
    await screen.findByText(/call time is over/);

    await call.restartApp(CALL_ROUTE);

    expect(await screen.findByText('You are not alone')).toBeOnTheScreen();
  });

  it('shows no support card in another conversation’s call', async () => {
    const call = await renderSelfHarmCall();
    await call.advanceClock('3:00');
    await screen.findByText(/call time is over/);

    await call.restartApp('/call/second');

    await screen.findByRole('button', { name: 'Get gems' });
    expect(screen.queryByText('You are not alone')).toBeNull();
  });

  it.each([
    { type: 'answer', answer: { ...ANSWER, needsSupport: true } },
    { type: 'refusal', text: 'No.', needsSupport: true },
  ] as const)('shows the support card when only the model’s $type raises it', async (event) => {
    const call = await renderConnectedCall();

    await call.emitEvents(...createQuestionEvents(), event);

    expect(screen.getByText('You are not alone')).toBeOnTheScreen();
  });
});
