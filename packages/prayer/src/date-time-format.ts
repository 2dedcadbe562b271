const formatsByKey: Record<string, Intl.DateTimeFormat> = {};

/**
 * Reuses formats, because creating one costs far more than using it. A format in the device's time
 * zone is not reused, because that zone can change while the app runs.
 */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  if (!options.timeZone) return new Intl.DateTimeFormat(locale, options);
  const key = JSON.stringify([locale, options]);
  formatsByKey[key] ??= new Intl.DateTimeFormat(locale, options);
  return formatsByKey[key];
}
