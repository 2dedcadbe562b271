import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources';
import type { z } from 'zod';
import type { ModelConfig } from '../config';
import { ApiError } from '../http/api-error';
import { createOpenAiClient, toModelError } from './openai-client';
import { ModelRefusalError, streamCompletion } from './stream-completion';

export { ModelRefusalError };

export interface JsonRequest<Output> {
  /** Names the task and its schema, such as "search_queries". */
  name: string;
  /** Fixed text. It must describe `schema`, which some servers never show to the model. */
  instructions: string;
  /** Sent as JSON, so that users' text and retrieved text cannot pose as instructions. */
  input: object;
  imageUrl?: string;
  schema: z.ZodType<Output>;
}

/** An incomplete output ends with the last finished object in one of its top-level arrays. */
type JsonSnapshot<Output> =
  { isComplete: false; output: unknown } | { isComplete: true; output: Output };

/** Both methods throw a ModelRefusalError or an ApiError. */
export interface ChatModel {
  generateJson<Output>(request: JsonRequest<Output>, signal: AbortSignal): Promise<Output>;
  /** Ends with the one complete snapshot. */
  streamJson<Output>(
    request: JsonRequest<Output>,
    signal: AbortSignal,
  ): AsyncIterable<JsonSnapshot<Output>>;
}

/** Our heartbeats keep the app waiting, so the server must notice a silent model itself. */
const STALL_TIMEOUT_MS = 25_000;

function buildMessages(request: JsonRequest<unknown>): ChatCompletionMessageParam[] {
  const { instructions, input, imageUrl } = request;
  const text = JSON.stringify(input);
  return [
    { role: 'system', content: instructions },
    {
      role: 'user',
      content: imageUrl
        ? [
            { type: 'text', text },
            { type: 'image_url', image_url: { url: imageUrl } },
          ]
        : text,
    },
  ];
}

/** Returns undefined unless the last finished object in `text` is an item of a top-level array. */
function parseFinishedItems(text: string): unknown {
  try {
    return JSON.parse(`${text.slice(0, text.lastIndexOf('}') + 1)}]}`);
  } catch {
    return undefined;
  }
}

export function createOpenAiChatModel(
  config: ModelConfig,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): ChatModel {
  const client = createOpenAiClient(config);

  async function* streamJson<Output>(
    request: JsonRequest<Output>,
    signal: AbortSignal,
  ): AsyncGenerator<JsonSnapshot<Output>> {
    const parameters = {
      model: config.name,
      store: false,
      messages: buildMessages(request),
      response_format: zodResponseFormat(request.schema, request.name),
    };
    let text = '';
    try {
      for await (const delta of streamCompletion(client, parameters, { signal, stallTimeoutMs })) {
        if (text === '' && /^\s*[^\s{]/.test(delta)) {
          throw new ApiError('model_error', 'model output is not a JSON object');
        }
        text += delta;
        const output = delta.includes('}') && parseFinishedItems(text);
        if (output) yield { isComplete: false, output };
      }
      yield { isComplete: true, output: request.schema.parse(JSON.parse(text)) };
    } catch (error) {
      throw error instanceof ModelRefusalError ? error : toModelError(error);
    }
  }

  return {
    streamJson,
    async generateJson(request, signal) {
      for await (const snapshot of streamJson(request, signal)) {
        if (snapshot.isComplete) return snapshot.output;
      }
      throw new ApiError('model_error', 'model output is incomplete');
    },
  };
}
