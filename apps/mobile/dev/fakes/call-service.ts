import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import { errorCodeSchema } from '@companion/contracts/errors';
import type { Language } from '@companion/contracts/language';
import type { CallService, CallServiceEvent } from '../../src/ports/call-service';
import { FAKE_REFUSAL_TEXT, type SimulatedDevice } from '../simulated-device';
import { createFakeAnswer } from './chat-service';
import { createSilentWav } from './silent-wav';

const SAMPLE_QUESTION = 'Is wudu broken by sleeping?';
const THINKING_DURATION_MS = 1500;
const SPEECH_DURATION_MS = 4000;

/** Consumes the device's `nextFailure`. */
function createReplyEvents(device: SimulatedDevice, language: Language): CallServiceEvent[] {
  const { nextFailure } = device.getState();
  device.setState({ nextFailure: null });
  const code = errorCodeSchema.safeParse(nextFailure).data;
  if (code) return [{ type: 'turn_ended', error: { code, message: code } }];

  const answer = createFakeAnswer(language);
  const text = nextFailure === 'refusal' ? FAKE_REFUSAL_TEXT : answer.summary;
  return [
    nextFailure === 'refusal' ? { type: 'refusal', text } : { type: 'answer', answer },
    { type: 'sentence', text, wav: createSilentWav(SPEECH_DURATION_MS) },
    { type: 'turn_ended' },
  ];
}

/** Takes any sound followed by silence for the sample question, and answers it with a silent clip. */
export function createFakeCallService(device: SimulatedDevice): CallService {
  return {
    startCall({ language }, listener, signal) {
      let elapsedSeconds = 0;
      let hasSpeech = false;
      let pendingTimer = setTimeout(() => listener.onEvent({ type: 'ready' }));

      const clockTimer = setInterval(() => {
        elapsedSeconds += 1;
        if (elapsedSeconds < MAX_CALL_SECONDS) listener.onEvent({ type: 'clock', elapsedSeconds });
        else listener.onDisconnect('time_limit');
      }, 1000);

      function endUtterance(): void {
        if (!hasSpeech) return;
        hasSpeech = false;
        listener.onEvent({ type: 'turn_started' });
        listener.onEvent({ type: 'transcript', text: SAMPLE_QUESTION });
        pendingTimer = setTimeout(() => {
          for (const event of createReplyEvents(device, language)) listener.onEvent(event);
        }, THINKING_DURATION_MS);
      }

      signal.addEventListener('abort', () => {
        clearInterval(clockTimer);
        clearTimeout(pendingTimer);
      });
      return {
        endUtterance,
        sendAudio(samples) {
          if (samples.some((sample) => sample !== 0)) hasSpeech = true;
          else endUtterance();
        },
        resumeListening: () => clearTimeout(pendingTimer),
      };
    },
  };
}
