import type { ChatModel } from './chat-model';
import { ModelRefusalError } from './model-refusal-error';

/** Long enough that the later model calls of the same answer do not wait for the primary again. */
const PRIMARY_COOLDOWN_MS = 60_000;

/**
 * Repeats a failed request on the other model. After a failure of `primary`, `fallback` is tried
 * first for PRIMARY_COOLDOWN_MS. A refusal is a result, and is never repeated.
 */
export function createFallbackChatModel(
  primary: ChatModel,
  fallback: ChatModel,
  onPrimaryFailure: () => void,
): ChatModel {
  let cooldownEndTime = 0;

  function orderModels(): [ChatModel, ChatModel] {
    return Date.now() < cooldownEndTime ? [fallback, primary] : [primary, fallback];
  }

  function isRepeatable(error: unknown, signal: AbortSignal): boolean {
    return !(error instanceof ModelRefusalError) && !signal.aborted;
  }

  function recordFailure(model: ChatModel): void {
    if (model !== primary) return;
    cooldownEndTime = Date.now() + PRIMARY_COOLDOWN_MS;
    onPrimaryFailure();
  }

  return {
    async generateJson(request, signal) {
      const [firstModel, secondModel] = orderModels();
      try {
        return await firstModel.generateJson(request, signal);
      } catch (error) {
        if (!isRepeatable(error, signal)) throw error;
        recordFailure(firstModel);
        return secondModel.generateJson(request, signal);
      }
    },
    async *streamJson(request, signal) {
      const [firstModel, secondModel] = orderModels();
      let hasOutput = false;
      try {
        for await (const snapshot of firstModel.streamJson(request, signal)) {
          hasOutput = true;
          yield snapshot;
        }
      } catch (error) {
        if (!isRepeatable(error, signal)) throw error;
        recordFailure(firstModel);
        // The caller may have sent the first sentences, which another model would not continue.
        if (hasOutput) throw error;
        yield* secondModel.streamJson(request, signal);
      }
    },
  };
}
