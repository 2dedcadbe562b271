const SAMPLE_URL = require('../../../server/dev/harness/speech-fixtures/question-en.wav') as string;
const WAV_HEADER_BYTES = 44;

/** Synthesized speech, because the dev server's voice activity detector ignores other sounds. */
export async function loadSampleSpeech(): Promise<Int16Array> {
  const response = await fetch(SAMPLE_URL);
  return new Int16Array(await response.arrayBuffer(), WAV_HEADER_BYTES);
}
