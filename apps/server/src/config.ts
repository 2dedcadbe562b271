import { languageSchema, type Language } from '@companion/contracts/language';
import { z } from 'zod';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

export const MODEL_PREFIXES = ['CHAT', 'VISION', 'IMAGE', 'TRANSCRIPTION', 'SPEECH'] as const;
export type ModelPrefix = (typeof MODEL_PREFIXES)[number];

export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey: string;
}

export interface ServerConfig {
  databaseUrl: string;
  corpusDirectory: string;
  host: string;
  port: number;
  logLevel: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  hashSecret: string | undefined;
  voiceName: string;
  voiceLanguages: Language[];
  /** Per process. */
  maxConcurrentCalls: number;
  callIdleSeconds: number;
}

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const serverVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  CORPUS_DIRECTORY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  HASH_SECRET: z.string().min(32).optional(),
  VOICE_NAME: z.string().default('onyx'),
  VOICE_LANGUAGES: listSchema.pipe(z.array(languageSchema)).default(['en', 'ur', 'ms', 'fr']),
  MAX_CONCURRENT_CALLS: z.coerce.number().int().min(0).default(40),
  CALL_IDLE_SECONDS: z.coerce.number().int().min(60).default(90),
});

/** Throws a StartupError that names each missing or invalid variable. Empty means unset. */
export function parseVariables<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is required`;
  });
  throw new StartupError(problems.join('\n'));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    corpusDirectory: variables.CORPUS_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    hashSecret: variables.HASH_SECRET,
    voiceName: variables.VOICE_NAME,
    voiceLanguages: variables.VOICE_LANGUAGES,
    maxConcurrentCalls: variables.MAX_CONCURRENT_CALLS,
    callIdleSeconds: variables.CALL_IDLE_SECONDS,
  };
}

export function parseVariable<Output>(
  name: string,
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  return parseVariables(z.object({ [name]: schema }), environment)[name] as Output;
}

function createModelVariablesShape(prefix: ModelPrefix): Record<string, z.ZodType<string>> {
  return {
    [`${prefix}_MODEL_BASE_URL`]: z.url({ protocol: /^https?$/ }),
    [`${prefix}_MODEL_NAME`]: z.string(),
    [`${prefix}_MODEL_API_KEY`]: z.string(),
  };
}

export function parseModelConfig(prefix: ModelPrefix, environment: Environment): ModelConfig {
  const variables = parseVariables(z.object(createModelVariablesShape(prefix)), environment);
  const getValue = (suffix: string): string => variables[`${prefix}_MODEL_${suffix}`] as string;
  return { baseUrl: getValue('BASE_URL'), name: getValue('NAME'), apiKey: getValue('API_KEY') };
}

/** Names in one message every variable that the production server requires and lacks. */
export function assertRequiredVariables(environment: Environment): void {
  const modelEntries = MODEL_PREFIXES.flatMap((prefix) =>
    Object.entries(createModelVariablesShape(prefix)),
  );
  parseVariables(serverVariablesSchema.extend(Object.fromEntries(modelEntries)), environment);
}

/** MODEL_PROVIDER_NAME, or else the host names that receive users' requests. */
export function getModelProviderName(environment: Environment): string {
  const hostNames = MODEL_PREFIXES.flatMap((prefix) => {
    const baseUrl = environment[`${prefix}_MODEL_BASE_URL`];
    return baseUrl ? [new URL(baseUrl).hostname] : [];
  });
  const schema = z.string().default([...new Set(hostNames)].join(', '));
  return parseVariable('MODEL_PROVIDER_NAME', schema, environment);
}
