import { MAX_PHOTO_CONTEXT_LENGTH } from '@companion/contracts/chat';
import type { Message } from './collections';

const MAX_PHOTO_COUNT = 3;
const SEPARATOR = '\n\n';

/** The messages whose photos a question may be about, oldest first. */
export function listPhotoMessages(messages: Message[]): Message[] {
  return messages.filter(({ photo }) => photo !== undefined).slice(-MAX_PHOTO_COUNT);
}

/** `descriptions` is oldest first. Each gets an equal share of MAX_PHOTO_CONTEXT_LENGTH. */
export function joinPhotoDescriptions(descriptions: string[]): string | undefined {
  if (descriptions.length <= 1) return descriptions[0];
  const maxLength = Math.floor(MAX_PHOTO_CONTEXT_LENGTH / descriptions.length) - SEPARATOR.length;
  return descriptions
    .map((text, index) =>
      `Photo ${index + 1} of ${descriptions.length}: ${text}`.slice(0, maxLength),
    )
    .join(SEPARATOR);
}
