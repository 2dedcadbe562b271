import type { Language } from '@companion/contracts/language';

/** Formats an ISO 8601 timestamp as a date in the device's time zone, such as "Jan 7, 2027". */
export function formatDate(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleDateString(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}
