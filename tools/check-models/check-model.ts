import { MAX_DEADLINE_SECONDS, serverVariablesSchema } from '../../apps/server/src/config';
import { parseVariables, type Environment } from '../../apps/server/src/environment';
import { parseModelConfig, type ModelPrefix } from '../../apps/server/src/models/model-config';
import { describeFailure } from './describe-failure';
import { MODEL_CHECKS } from './model-checks';

const settingsSchema = serverVariablesSchema.pick({
  VOICE_NAME: true,
  CHAT_PLAN_TIMEOUT_SECONDS: true,
});

/** Resolves to a line for the operator, or rejects with one that names the problem and its fix. */
export async function checkModel(prefix: ModelPrefix, environment: Environment): Promise<string> {
  const config = parseModelConfig(prefix, environment);
  const { VOICE_NAME: voiceName, CHAT_PLAN_TIMEOUT_SECONDS: planTimeoutMs } = parseVariables(
    settingsSchema,
    environment,
  );
  const label = `${prefix} (${config.name})`;
  const signal = AbortSignal.timeout(MAX_DEADLINE_SECONDS * 1000);
  const startTime = performance.now();
  try {
    await MODEL_CHECKS[prefix]({ config, voiceName, signal });
  } catch (error) {
    throw new Error(`${label}: FAILED: ${describeFailure(prefix, error)}`, { cause: error });
  }

  const durationMs = Math.round(performance.now() - startTime);
  const result = `${label}: ok in ${durationMs} ms`;
  return prefix.startsWith('CHAT') && durationMs > planTimeoutMs
    ? `${result}\n  A search plan would time out. Raise CHAT_PLAN_TIMEOUT_SECONDS.`
    : result;
}
