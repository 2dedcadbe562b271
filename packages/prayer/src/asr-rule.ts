import type { SchoolPreference } from '@companion/contracts/school';

/** Asr begins when a shadow has grown by one length of its object, or for `hanafi` by two. */
export const ASR_RULES = ['standard', 'hanafi'] as const;
export type AsrRule = (typeof ASR_RULES)[number];

/** Where mosques' timetables give the Hanafi time. */
const HANAFI_COUNTRY_CODES = ['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ', 'KG', 'TJ', 'TM'];

export function getDefaultAsrRule(school: SchoolPreference, countryCode: string): AsrRule {
  const isHanafi =
    school === 'all' ? HANAFI_COUNTRY_CODES.includes(countryCode) : school === 'hanafi';
  return isHanafi ? 'hanafi' : 'standard';
}

export function getOtherAsrRule(rule: AsrRule): AsrRule {
  return rule === 'hanafi' ? 'standard' : 'hanafi';
}
