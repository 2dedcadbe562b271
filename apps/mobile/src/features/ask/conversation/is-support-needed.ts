import { detectSelfHarm } from '@companion/moderation/self-harm';
import type { Message } from './collections';

/** True when the user's words, or the model in its reply, raise the support card. */
export function isSupportNeeded(
  message: Pick<Message, 'role' | 'text' | 'sections' | 'needsSupport'>,
): boolean {
  if (message.role === 'user') return detectSelfHarm(message.text);
  return message.needsSupport === true || message.sections?.needsSupport === true;
}
