/** Hermes can reject a current IANA name: Asia/Kolkata on iOS, and newer names on old Android. */
const FORMER_NAMES: Record<string, string> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
};

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a name of `timeZone` that this device can format, or undefined when it has none. */
export function resolveTimeZone(timeZone: string): string | undefined {
  return [timeZone, FORMER_NAMES[timeZone]].find((name) => name && isSupportedTimeZone(name));
}
