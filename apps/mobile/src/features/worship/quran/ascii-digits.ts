import { convertLocalDigits } from '@companion/contracts/local-digits';

/** Also removes the invisible direction marks that come with a pasted number. */
export function toAsciiDigits(text: string): string {
  return convertLocalDigits(text.normalize('NFKC').replace(/\p{Cf}/gu, ''));
}
