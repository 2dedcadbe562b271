/**
 * A namespace is the path of its directory below features/ or services/, such as `scan/halal`.
 * i18n/locales holds the namespace `common`.
 */
export function getNamespace(localeFilePath: string): string {
  return /(?:features|services)\/(.+)\/locales\//.exec(localeFilePath)?.[1] ?? 'common';
}
