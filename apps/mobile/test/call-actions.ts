import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createFakeAnswer } from '../dev/fakes/chat-service';
import { getLocalDate } from '../src/services/wallet/local-date';
import type { CallServiceEvent, DisconnectReason } from '../src/ports/call-service';
import { renderApp } from './render-app';
import { seedWallet } from './seed-wallet';

export const CALL_ROUTE = '/call/first';
export const CONVERSATION_ROUTE = '/conversation/first';
export const QUESTION = 'Does a nap break wudu?';
export const ANSWER = { ...createFakeAnswer('en'), summary: 'First sentence. Second sentence.' };

export function createQuestionEvents(text = QUESTION): CallServiceEvent[] {
  return [{ type: 'turn_started' }, { type: 'transcript', text }];
}

export const REPLY_EVENTS: CallServiceEvent[] = [
  { type: 'sentence', text: 'First sentence.', wav: Uint8Array.of(1) },
  { type: 'answer', answer: ANSWER },
  { type: 'sentence', text: 'Second sentence.', wav: Uint8Array.of(2) },
  { type: 'turn_ended' },
];
export const TURN_EVENTS = [...createQuestionEvents(), ...REPLY_EVENTS];

type CallOptions = Parameters<typeof renderApp>[0] & { gems?: number; usedFreeSeconds?: number };

/** Opens the call screen with a server, a microphone and a player that the test drives. */
export async function renderCall({ gems = 10, usedFreeSeconds = 0, ...options }: CallOptions = {}) {
  const connection = { sendAudio: jest.fn(), endUtterance: jest.fn(), resumeListening: jest.fn() };
  const playback = { pause: jest.fn(), resume: jest.fn(), stop: jest.fn() };
  const startCall = jest.fn().mockReturnValue(connection);
  const startCapture = jest.fn().mockResolvedValue(undefined);
  const playClip = jest.fn().mockReturnValue(playback);
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  const app = await renderApp({
    route: CALL_ROUTE,
    seed: (database) =>
      seedWallet(database, { gems, freeCallSecondsByDate: { [getLocalDate()]: usedFreeSeconds } }),
    aiService: { startCall },
    microphone: { requestPermission: async () => true, startCapture },
    audioPlayer: { playClip, playFile: jest.fn() },
    ...options,
  });

  async function emitEvents(...events: CallServiceEvent[]) {
    await act(async () => events.forEach(startCall.mock.lastCall[1].onEvent));
  }

  async function waitUntilConnecting() {
    await waitFor(() => expect(startCall.mock.lastCall?.[2].aborted).toBe(false));
  }

  return {
    ...app,
    waitUntilConnecting,
    connection,
    playback,
    startCall,
    playClip,
    emitEvents,
    isMicrophoneOpen: () => !startCapture.mock.lastCall[1].aborted,
    isConnected: () => !startCall.mock.lastCall[2].aborted,
    async acceptCall() {
      await waitUntilConnecting();
      await emitEvents({ type: 'ready' });
    },
    /** `time` is m:ss. */
    async advanceClock(time: string) {
      const [minutes, seconds] = time.split(':').map(Number);
      await emitEvents({ type: 'clock', elapsedSeconds: minutes * 60 + seconds });
    },
    disconnect: (reason: DisconnectReason) =>
      act(async () => startCall.mock.lastCall[1].onDisconnect(reason)),
    /** Delivers 100 ms of audio for each frame. */
    captureAudio(frameCount = 1) {
      for (let index = 0; index < frameCount; index++) {
        startCapture.mock.lastCall[0].onSamples(new Int16Array(1600));
      }
    },
    setAppState: (appState: AppStateStatus) =>
      act(async () => addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState))),
    receivePhoneCall: () => act(async () => startCapture.mock.lastCall[0].onInterruption()),
    finishClip: () => act(async () => playClip.mock.lastCall[1].onFinish()),
    failClip: () => act(async () => playClip.mock.lastCall[1].onError(new Error('decode failed'))),
  };
}

export async function renderConnectedCall(options?: CallOptions) {
  const call = await renderCall(options);
  await call.acceptCall();
  return call;
}
