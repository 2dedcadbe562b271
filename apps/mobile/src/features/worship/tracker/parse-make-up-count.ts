import { convertLocalDigits } from '@companion/text/local-digits';
import { MAX_MAKE_UP_COUNT } from './record-kinds';

const GROUP_SEPARATOR_PATTERN = /[\s,٬.](?=\d{3}$)/;

/** Accepts local digits and a thousands separator. Returns undefined for anything else. */
export function parseMakeUpCount(text: string): number | undefined {
  const digits = convertLocalDigits(text).trim().replace(GROUP_SEPARATOR_PATTERN, '');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_MAKE_UP_COUNT ? Number(digits) : undefined;
}
