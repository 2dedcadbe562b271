import { z } from 'zod';
import { answerSchema, chatRequestSchema, refusalSchema } from './chat';
import { errorBodySchema } from './errors';

/**
 * A WebSocket route. Text frames hold the JSON messages and events below. Binary frames from the
 * client hold mono 16-bit little-endian PCM, and each one from the server holds a WAV file.
 */
export const CALL_PATH = '/v1/calls';
export const CALL_SAMPLE_RATE = 16_000;
export const MAX_FRAME_SAMPLE_COUNT = 8000;
export const MAX_CALL_SECONDS = 900;

/** The WebSocket close code of each reason for which the server ends a call. */
export const CALL_CLOSE_CODES = {
  frame_too_large: 1009,
  server_error: 1011,
  invalid_message: 4000,
  language_unsupported: 4001,
  /** The close reason is the number of seconds until the limit resets, when that is known. */
  rate_limited: 4002,
  audio_rate_exceeded: 4003,
  output_buffer_full: 4004,
  idle_timeout: 4005,
  time_limit: 4006,
  /** The same install started another call. */
  replaced: 4007,
} as const;
export type CallCloseReason = keyof typeof CALL_CLOSE_CODES;

const callRequestSchema = chatRequestSchema.pick({ history: true, language: true, school: true });
export type CallRequest = z.infer<typeof callRequestSchema>;

export const callMessageSchema = z.discriminatedUnion('type', [
  /** The first message. Nothing else may be sent before the `ready` event. */
  z.object({ type: z.literal('start'), installId: z.guid(), request: callRequestSchema }),
  /** The audio stops here, as on mute, so an utterance in progress is complete. */
  z.object({ type: z.literal('end_utterance') }),
  /** Playback finished or was interrupted. Cancels whatever remains of the turn. */
  z.object({ type: z.literal('resume_listening') }),
]);
export type CallMessage = z.infer<typeof callMessageSchema>;

export const callEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** Sent every second. The app bills by it, so time without a connection costs nothing. */
  z.object({ type: z.literal('clock'), elapsedSeconds: z.number().int().min(0) }),
  /** An utterance ended. The server discards audio until it receives `resume_listening`. */
  z.object({ type: z.literal('turn_started') }),
  /** Omitted when the utterance held no words. */
  z.object({ type: z.literal('transcript'), text: z.string() }),
  /** The next binary frame is the speech of this sentence. */
  z.object({ type: z.literal('sentence'), text: z.string() }),
  /** Sent as soon as it is drafted, which may be before any sentence. Likewise `refusal`. */
  z.object({ type: z.literal('answer'), answer: answerSchema }),
  refusalSchema.extend({ type: z.literal('refusal') }),
  /** Follows the last audio of a turn. The call continues after an `error`. */
  z.object({ type: z.literal('turn_ended'), error: errorBodySchema.optional() }),
]);
export type CallEvent = z.infer<typeof callEventSchema>;
