import type OpenAI from 'openai';
import type { ChatCompletionCreateParamsStreaming, CompletionUsage } from 'openai/resources';
import { ApiError } from '../http/api-error';
import { ModelRefusalError } from './model-refusal-error';

/** Receives the token counts of each completion whose server reports them. */
export type UsageListener = (usage: CompletionUsage) => void;

interface StreamOptions {
  signal: AbortSignal;
  stallTimeoutMs: number;
  onUsage: UsageListener | undefined;
}

/** For a server that ignores the request's token limit. */
const MAX_OUTPUT_LENGTH = 40_000;

/**
 * Yields the text of a completion, and throws unless the model finishes it. The client's own
 * `stream()` helper parses all the JSON again for each token, which takes quadratic time.
 */
export async function* streamCompletion(
  client: OpenAI,
  parameters: ChatCompletionCreateParamsStreaming,
  { signal, stallTimeoutMs, onUsage }: StreamOptions,
): AsyncGenerator<string> {
  const stream = await client.chat.completions.create(parameters, { signal });
  let isStalled = false;
  const stallTimer = setTimeout(() => {
    isStalled = true;
    stream.controller.abort();
  }, stallTimeoutMs);

  let refusal = '';
  let contentLength = 0;
  let finishReason: string | undefined;
  let totalUsage: CompletionUsage | undefined;
  try {
    // An abort ends this loop without an error, and leaving the loop closes the connection.
    for await (const { choices, usage } of stream) {
      stallTimer.refresh();
      totalUsage = usage ?? totalUsage;
      const { delta, finish_reason } = choices[0] ?? {};
      finishReason = finish_reason ?? finishReason;
      refusal += delta?.refusal ?? '';
      contentLength += delta?.content?.length ?? 0;
      if (contentLength + refusal.length > MAX_OUTPUT_LENGTH) {
        throw new ApiError('model_error', `model output exceeded ${MAX_OUTPUT_LENGTH} characters`);
      }
      if (delta?.content) yield delta.content;
    }
  } finally {
    clearTimeout(stallTimer);
    if (totalUsage) onUsage?.(totalUsage);
  }

  if (isStalled) throw new ApiError('timeout', `model sent nothing for ${stallTimeoutMs} ms`);
  if (refusal || finishReason === 'content_filter') throw new ModelRefusalError(refusal);
  if (!finishReason || finishReason === 'length') {
    throw new ApiError('model_error', 'model output is incomplete');
  }
}
