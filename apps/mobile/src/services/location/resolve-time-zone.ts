/** Hermes can reject a current IANA name: Asia/Kolkata on iOS, and newer names on old Android. */
const FORMER_NAMES: Record<string, string> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

/**
 * These zones adopted a fixed offset in 2026 (tzdata 2026b and 2026c). A phone with older data
 * would be an hour out, so each maps to a zone that has long had that offset.
 */
const FIXED_OFFSET_EQUIVALENTS: Record<string, string> = {
  'Africa/Casablanca': 'UTC',
  'Africa/El_Aaiun': 'UTC',
  'America/Edmonton': 'America/Regina',
  'America/Vancouver': 'America/Phoenix',
};

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a zone in which this device formats the times of `timeZone`, or undefined when it has none. */
export function resolveTimeZone(timeZone: string): string | undefined {
  return [FIXED_OFFSET_EQUIVALENTS[timeZone], timeZone, FORMER_NAMES[timeZone]].find(
    (name) => name && isSupportedTimeZone(name),
  );
}
