import { z } from 'zod';
import type { ModelPrefix } from '../../apps/server/src/models/model-config';

/** Request fields without which the server still works. */
const REMOVABLE_FIELD_PATTERN = /\b(store|stream_options|max_completion_tokens)\b/;
const MAX_MESSAGE_LENGTH = 300;

type ErrorWithStatus = Error & { status?: number };

function listCauses(error: unknown): ErrorWithStatus[] {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}

function formatMessage(error: Error): string {
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  return message.replace(/\s+/g, ' ').slice(0, MAX_MESSAGE_LENGTH);
}

function suggestFix(variablePrefix: string, causes: ErrorWithStatus[], text: string): string {
  const status = causes.find((cause) => cause.status)?.status;
  const rejectedField = REMOVABLE_FIELD_PATTERN.exec(text)?.[0];
  if (rejectedField) return `Add "${rejectedField}":null to ${variablePrefix}_EXTRA_BODY.`;
  if (status === 400 || status === 422) {
    return `Remove any field that this provider rejects, as in ${variablePrefix}_EXTRA_BODY={"store":null}.`;
  }
  if (status === 401 || status === 403) return `Check ${variablePrefix}_API_KEY.`;
  if (status === 404)
    return `Check ${variablePrefix}_NAME, and ${variablePrefix}_BASE_URL, which usually ends in /v1.`;
  if (status === 429) return "Check the provider's quota and billing.";
  if (text.includes('Connection error')) return `Check ${variablePrefix}_BASE_URL.`;
  if (/timed out|sent nothing/.test(text)) {
    return `Raise ${variablePrefix}_TIMEOUT_SECONDS, or lower reasoning_effort in ${variablePrefix}_EXTRA_BODY.`;
  }
  if (text.includes('JSON') || causes.some((cause) => cause instanceof z.ZodError)) {
    return 'Use a server that enforces a response_format of type json_schema.';
  }
  return '';
}

/** Includes the provider's own message, which here can echo only a fixed request. */
export function describeFailure(prefix: ModelPrefix, error: unknown): string {
  const causes = listCauses(error);
  const text = causes.map(formatMessage).join(': ');
  return `${text}\n  ${suggestFix(`${prefix}_MODEL`, causes, text)}`.trim();
}
