import { encodeWav } from '../../src/models/wav';
import { createDraft, respondWithDraft } from './chat-fixtures';
import { respondWithJson, type MockHandler, type MockModelServer } from './mock-model-server';

export const TRANSCRIPTION_PATH = '/audio/transcriptions';
export const COMPLETION_PATH = '/chat/completions';
export const SPEECH_PATH = '/audio/speech';
/** Its personal details keep the library from answering it. */
export const TRANSCRIBED_QUESTION =
  'Is wudu broken by sleeping on my sofa during a football match?';

const SPEECH_SAMPLE_RATE = 24_000;

export function respondWithSpeech(durationSeconds = 1): MockHandler {
  const wav = encodeWav(new Int16Array(durationSeconds * SPEECH_SAMPLE_RATE), SPEECH_SAMPLE_RATE);
  return (_request, response) => response.writeHead(200, { 'content-type': 'audio/wav' }).end(wav);
}

/** Makes the three models of a call succeed, and forgets earlier requests. */
export function resetCallModels(modelServer: MockModelServer): void {
  modelServer.requests.length = 0;
  modelServer.handle(TRANSCRIPTION_PATH, respondWithJson({ text: TRANSCRIBED_QUESTION }));
  modelServer.handle(COMPLETION_PATH, respondWithDraft(createDraft()));
  modelServer.handle(SPEECH_PATH, respondWithSpeech());
}
