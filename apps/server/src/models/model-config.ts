import { z } from 'zod';
import { createDurationSchema, serverVariablesSchema } from '../config';
import { parseVariable, parseVariables, type Environment } from '../environment';

/** The models that the production server requires. */
export const MODEL_PREFIXES = ['CHAT', 'VISION', 'IMAGE', 'TRANSCRIPTION', 'SPEECH'] as const;
const ALL_MODEL_PREFIXES = [...MODEL_PREFIXES, 'CHAT_FALLBACK', 'VERIFICATION'] as const;
export type ModelPrefix = (typeof ALL_MODEL_PREFIXES)[number];

export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey: string;
  /** The longest wait for a response to begin, and for the next chunk of a completion. */
  timeoutMs: number;
  /** Replaces fields of every request body. A null value removes its field. */
  extraBody: Record<string, unknown>;
}

/**
 * Heartbeats keep the app's own timeout from firing, so the server must detect a silent model.
 * 25 s is just below that timeout. The other values equal their routes' default deadlines.
 */
const DEFAULT_TIMEOUT_SECONDS: Record<ModelPrefix, number> = {
  CHAT: 25,
  CHAT_FALLBACK: 25,
  VERIFICATION: 25,
  VISION: 25,
  IMAGE: 180,
  TRANSCRIPTION: 30,
  SPEECH: 120,
};

const baseUrlSchema = z.url({ protocol: /^https?$/ });

function parseJsonOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const extraBodySchema = z
  .string()
  .transform(parseJsonOrUndefined)
  .pipe(z.record(z.string(), z.unknown(), 'must be a JSON object, such as {"store":null}'))
  .default({});

export function parseModelConfig(prefix: ModelPrefix, environment: Environment): ModelConfig {
  const parseSetting = <Output>(suffix: string, schema: z.ZodType<Output>): Output =>
    parseVariable(`${prefix}_MODEL_${suffix}`, schema, environment);
  const timeoutSchema = createDurationSchema(DEFAULT_TIMEOUT_SECONDS[prefix]);
  return {
    baseUrl: parseSetting('BASE_URL', baseUrlSchema),
    name: parseSetting('NAME', z.string()),
    apiKey: parseSetting('API_KEY', z.string()),
    timeoutMs: parseSetting('TIMEOUT_SECONDS', timeoutSchema),
    extraBody: parseSetting('EXTRA_BODY', extraBodySchema),
  };
}

/** The models whose base URL is set. */
export function listConfiguredPrefixes(environment: Environment): ModelPrefix[] {
  return ALL_MODEL_PREFIXES.filter((prefix) => environment[`${prefix}_MODEL_BASE_URL`]);
}

/** Names in one message every variable that the production server requires and lacks. */
export function assertRequiredVariables(environment: Environment): void {
  const modelEntries = [...MODEL_PREFIXES, ...listConfiguredPrefixes(environment)].flatMap(
    (prefix): [string, z.ZodType][] => [
      [`${prefix}_MODEL_BASE_URL`, baseUrlSchema],
      [`${prefix}_MODEL_NAME`, z.string()],
      [`${prefix}_MODEL_API_KEY`, z.string()],
    ],
  );
  parseVariables(serverVariablesSchema.extend(Object.fromEntries(modelEntries)), environment);
}

/** MODEL_PROVIDER_NAME, or else the host names that receive users' requests. */
export function getModelProviderName(environment: Environment): string {
  const hostNames = listConfiguredPrefixes(environment)
    .map((prefix) => parseVariable(`${prefix}_MODEL_BASE_URL`, baseUrlSchema, environment))
    .map((baseUrl) => new URL(baseUrl).hostname);
  const schema = z.string().default([...new Set(hostNames)].join(', '));
  return parseVariable('MODEL_PROVIDER_NAME', schema, environment);
}
