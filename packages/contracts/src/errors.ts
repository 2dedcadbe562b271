import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'payload_too_large',
  'invalid_image',
  'not_found',
  'rate_limited',
  'language_unsupported',
  'purchase_rejected',
  'purchase_pending',
  'purchase_settled',
  'store_unavailable',
  'model_error',
  'timeout',
  'server_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** `message` is technical English for developers; the app translates `code`. */
export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
