import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import sharp from 'sharp';
import { z } from 'zod';
import { readSpeech } from '../../apps/server/dev/harness/call-audio';
import { createOpenAiChatModel } from '../../apps/server/src/models/chat-model';
import { createOpenAiImageModel } from '../../apps/server/src/models/image-model';
import type { ModelConfig, ModelPrefix } from '../../apps/server/src/models/model-config';
import { createOpenAiSpeechModel } from '../../apps/server/src/models/speech-model';
import { createOpenAiTranscriptionModel } from '../../apps/server/src/models/transcription-model';
import { encodeWav } from '../../apps/server/src/models/wav';

interface CheckInput {
  config: ModelConfig;
  voiceName: string;
  signal: AbortSignal;
}

async function checkChatModel({ config, signal }: CheckInput): Promise<void> {
  const request = {
    name: 'model_check',
    instructions: 'Answer with a JSON object whose "sum" is the sum of the input\'s "numbers".',
    input: { numbers: [2, 3] },
    schema: z.object({ sum: z.number() }),
  };
  const { sum } = await createOpenAiChatModel(config).generateJson(request, signal);
  if (sum !== 5) throw new Error(`the sum of 2 and 3 must be 5, received ${sum}`);
}

async function checkVisionModel({ config, signal }: CheckInput): Promise<void> {
  const jpeg = await sharp({
    create: { width: 256, height: 256, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const request = {
    name: 'model_check',
    instructions:
      'Answer with a JSON object whose "color" is the image\'s: red, blue, green or none.',
    input: {},
    imageUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    schema: z.object({ color: z.enum(['red', 'blue', 'green', 'none']) }),
  };
  const { color } = await createOpenAiChatModel(config).generateJson(request, signal);
  if (color !== 'green') throw new Error(`the image's colour must be green, received ${color}`);
}

async function checkImageModel({ config, signal }: CheckInput): Promise<void> {
  const image = await createOpenAiImageModel(config).generateImage('A blue tile pattern', signal);
  await sharp(image).metadata();
}

async function checkTranscriptionModel({ config, signal }: CheckInput): Promise<void> {
  const request = { wav: encodeWav(readSpeech(), CALL_SAMPLE_RATE), language: 'en' } as const;
  const text = await createOpenAiTranscriptionModel(config).transcribeSpeech(request, signal);
  if (text === '') throw new Error('the transcript of a spoken question is empty');
}

async function checkSpeechModel({ config, voiceName, signal }: CheckInput): Promise<void> {
  await createOpenAiSpeechModel(config).synthesizeSpeech(
    { text: 'Peace be upon you.', voiceName },
    signal,
  );
}

/** Each sends one fixed request through the server's own adapter, and throws on a wrong result. */
export const MODEL_CHECKS: Record<ModelPrefix, (input: CheckInput) => Promise<void>> = {
  CHAT: checkChatModel,
  CHAT_FALLBACK: checkChatModel,
  VERIFICATION: checkChatModel,
  VISION: checkVisionModel,
  IMAGE: checkImageModel,
  TRANSCRIPTION: checkTranscriptionModel,
  SPEECH: checkSpeechModel,
};
