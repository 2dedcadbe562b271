import { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources';
import { Allow, parse as parsePartialJson } from 'partial-json';
import type { z } from 'zod';
import type { ModelConfig } from './model-config';
import { ApiError } from '../http/api-error';
import { ModelRefusalError } from './model-refusal-error';
import { applyExtraBody, createOpenAiClient, toModelError } from './openai-client';
import { streamCompletion, type UsageListener } from './stream-completion';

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

/**
 * An incomplete output ends at the last closing brace so far. Its strings and numbers are whole,
 * but its last objects may lack properties, so validate it.
 */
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

/** Stops a model that emits whitespace without end. It includes a model's reasoning tokens. */
const MAX_OUTPUT_TOKEN_COUNT = 8192;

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

function parseFinishedItems(text: string): unknown {
  return parsePartialJson(text.slice(0, text.lastIndexOf('}') + 1), Allow.COLLECTION);
}

export function createOpenAiChatModel(config: ModelConfig, onUsage?: UsageListener): ChatModel {
  const client = createOpenAiClient(config);

  async function* streamJson<Output>(
    request: JsonRequest<Output>,
    signal: AbortSignal,
  ): AsyncGenerator<JsonSnapshot<Output>> {
    const parameters = applyExtraBody(
      {
        model: config.name,
        store: false,
        stream: true,
        stream_options: { include_usage: true },
        max_completion_tokens: MAX_OUTPUT_TOKEN_COUNT,
        messages: buildMessages(request),
        response_format: zodResponseFormat(request.schema, request.name),
      },
      config,
    );
    const options = { signal, stallTimeoutMs: config.timeoutMs, onUsage };
    let text = '';
    try {
      for await (const delta of streamCompletion(client, parameters, options)) {
        if (text === '' && /^\s*[^\s{]/.test(delta)) {
          throw new ApiError('model_error', 'model output is not a JSON object');
        }
        text += delta;
        if (delta.includes('}')) yield { isComplete: false, output: parseFinishedItems(text) };
      }
      yield { isComplete: true, output: request.schema.parse(JSON.parse(text)) };
    } catch (error) {
      // Azure reports a filtered prompt as HTTP 400, or as an error event of the stream.
      if (error instanceof APIError && error.code === 'content_filter')
        throw new ModelRefusalError('');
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
