import { setMaxListeners } from 'node:events';
import { CALL_SAMPLE_RATE, type CallEvent, type CallRequest } from '@companion/contracts/calls';
import { MAX_QUESTION_LENGTH } from '@companion/contracts/chat';
import { expandHonorifics } from '@companion/stories/expand-honorifics';
import type { FastifyBaseLogger } from 'fastify';
import { encodeWav } from '../../models/wav';
import type { ServerContext } from '../../server-context';
import { answerQuestion } from '../chat';
import { createSpeechQueue } from './speech-queue';

interface TurnOptions {
  signal: AbortSignal;
  log: FastifyBaseLogger;
  sendEvent: (event: CallEvent, wav?: Buffer) => void;
}

/** Transcribes `utterance`, then speaks each verified sentence while the rest is drafted. */
export async function answerUtterance(
  context: ServerContext,
  request: CallRequest,
  utterance: Int16Array,
  { signal, log, sendEvent }: TurnOptions,
): Promise<void> {
  const { models, config } = context;
  const transcript = await models.transcription.transcribeSpeech(
    { wav: encodeWav(utterance, CALL_SAMPLE_RATE), language: request.language },
    signal,
  );
  signal.throwIfAborted();
  // Models transcribe a cough or music as punctuation and symbols.
  if (!/[\p{L}\p{N}]/u.test(transcript)) return;
  const question = transcript.slice(0, MAX_QUESTION_LENGTH);
  sendEvent({ type: 'transcript', text: question });

  function synthesizeSpeech(sentence: string): Promise<Buffer> {
    const text = expandHonorifics(sentence, request.language);
    return models.speech.synthesizeSpeech({ text, voiceName: config.voiceName }, signal);
  }

  // The request for each sentence adds an abort listener, and Node warns above ten.
  setMaxListeners(Infinity, signal);
  const speech = createSpeechQueue(synthesizeSpeech, (text, wav) =>
    sendEvent({ type: 'sentence', text }, wav),
  );
  const chatEvents = answerQuestion(context, { ...request, question }, { signal, log, speech });
  for await (const { event, data } of chatEvents) {
    if (event === 'answer') sendEvent({ type: 'answer', answer: data });
    if (event === 'refusal') {
      sendEvent({ type: 'refusal', ...data });
      speech.addSentence(data.text);
    }
  }
  await speech.waitUntilSent();
}
