import { languageSchema, type Language } from '@companion/contracts/language';
import { z } from 'zod';
import { parseVariables, type Environment } from './environment';

export interface ServerConfig {
  databaseUrl: string;
  corpusDirectory: string;
  host: string;
  port: number;
  metricsHost: string;
  /** Undefined turns the metrics listener off. */
  metricsPort: number | undefined;
  logLevel: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  hashSecret: string | undefined;
  voiceName: string;
  voiceLanguages: Language[];
  /** Per process. */
  maxConcurrentCalls: number;
  callIdleSeconds: number;
  /** Per process, for the photos and narration clips of open requests. */
  mediaMemoryBytes: number;
  /** For the model call that plans a search. */
  planTimeoutMs: number;
  deadlinesMs: Record<'chat' | 'vision' | 'image' | 'callTurn' | 'narration', number>;
}

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** The longest deadline. Shutdown waits this long for open requests. */
export const MAX_DEADLINE_SECONDS = 180;

/** Reads seconds and returns milliseconds. */
export function createDurationSchema(defaultSeconds: number): z.ZodType<number> {
  const secondsSchema = z.coerce.number().positive().max(MAX_DEADLINE_SECONDS);
  return secondsSchema.default(defaultSeconds).transform((seconds) => Math.ceil(seconds * 1000));
}

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const serverVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  CORPUS_DIRECTORY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(8787),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  HASH_SECRET: z.string().min(32).optional(),
  VOICE_NAME: z.string().default('onyx'),
  VOICE_LANGUAGES: listSchema.pipe(z.array(languageSchema)).default(['en', 'ur', 'ms', 'fr']),
  MAX_CONCURRENT_CALLS: z.coerce.number().int().min(0).default(40),
  CALL_IDLE_SECONDS: z.coerce.number().int().min(60).default(90),
  MEDIA_MEMORY_MB: z.coerce.number().int().min(64).default(128),
  CHAT_PLAN_TIMEOUT_SECONDS: createDurationSchema(8),
  CHAT_DEADLINE_SECONDS: createDurationSchema(120),
  VISION_DEADLINE_SECONDS: createDurationSchema(120),
  // Generation alone can take two minutes.
  IMAGE_DEADLINE_SECONDS: createDurationSchema(180),
  CALL_TURN_DEADLINE_SECONDS: createDurationSchema(30),
  // A page is up to a minute of speech, and a self-hosted model can be slower than real time.
  NARRATION_DEADLINE_SECONDS: createDurationSchema(120),
});

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    corpusDirectory: variables.CORPUS_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    hashSecret: variables.HASH_SECRET,
    voiceName: variables.VOICE_NAME,
    voiceLanguages: variables.VOICE_LANGUAGES,
    maxConcurrentCalls: variables.MAX_CONCURRENT_CALLS,
    callIdleSeconds: variables.CALL_IDLE_SECONDS,
    mediaMemoryBytes: variables.MEDIA_MEMORY_MB * 1e6,
    planTimeoutMs: variables.CHAT_PLAN_TIMEOUT_SECONDS,
    deadlinesMs: {
      chat: variables.CHAT_DEADLINE_SECONDS,
      vision: variables.VISION_DEADLINE_SECONDS,
      image: variables.IMAGE_DEADLINE_SECONDS,
      callTurn: variables.CALL_TURN_DEADLINE_SECONDS,
      narration: variables.NARRATION_DEADLINE_SECONDS,
    },
  };
}
