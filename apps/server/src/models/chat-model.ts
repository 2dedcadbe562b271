import { ContentFilterFinishReasonError } from 'openai/error';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources';
import type { z } from 'zod';
import type { ModelConfig } from '../config';
import { ApiError } from '../http/api-error';
import { createOpenAiClient, toModelError } from './openai-client';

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

/** An incomplete output is the JSON received so far; its last value may be cut short. */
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

export class ModelRefusalError extends Error {
  /** `text` is empty when the provider's content filter stopped the output. */
  constructor(readonly text: string) {
    super('model refused the request');
  }
}

/** Our heartbeats keep the app waiting, so the server must notice a silent model itself. */
const STALL_TIMEOUT_MS = 25_000;
const MAX_OUTPUT_LENGTH = 40_000;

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

export function createOpenAiChatModel(
  config: ModelConfig,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): ChatModel {
  const client = createOpenAiClient(config);

  async function* streamJson<Output>(
    request: JsonRequest<Output>,
    signal: AbortSignal,
  ): AsyncGenerator<JsonSnapshot<Output>> {
    const stream = client.chat.completions.stream(
      {
        model: config.name,
        store: false,
        messages: buildMessages(request),
        response_format: zodResponseFormat(request.schema, request.name),
      },
      { signal },
    );
    let stallError: ApiError | undefined;
    const stallTimer = setTimeout(() => {
      stallError = new ApiError('timeout', `model sent nothing for ${stallTimeoutMs} ms`);
      stream.abort();
    }, stallTimeoutMs);

    try {
      let outputLength = 0;
      for await (const chunk of stream) {
        stallTimer.refresh();
        outputLength += chunk.choices[0]?.delta.content?.length ?? 0;
        if (outputLength > MAX_OUTPUT_LENGTH) {
          throw new ApiError(
            'model_error',
            `model output exceeded ${MAX_OUTPUT_LENGTH} characters`,
          );
        }
        const output = stream.currentChatCompletionSnapshot?.choices[0]?.message.parsed;
        if (output) yield { isComplete: false, output };
      }
      const message = (await stream.finalChatCompletion()).choices[0]?.message;
      if (message?.refusal) throw new ModelRefusalError(message.refusal);
      yield { isComplete: true, output: request.schema.parse(message?.parsed) };
    } catch (error) {
      if (error instanceof ModelRefusalError) throw error;
      if (error instanceof ContentFilterFinishReasonError) throw new ModelRefusalError('');
      throw stallError ?? toModelError(error);
    } finally {
      clearTimeout(stallTimer);
      // Output that fails to parse ends the iteration without closing the connection.
      stream.abort();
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
