import type { Photo } from '../../../ports/photos';

/** A question that has not been sent. */
export interface Draft {
  text: string;
  photo?: Photo;
}

export const EMPTY_DRAFT: Draft = { text: '' };

export function hasContent({ text, photo }: Draft): boolean {
  return text.trim() !== '' || photo !== undefined;
}
