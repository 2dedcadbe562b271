import { LANGUAGES } from '@companion/contracts/language';
import { getCountryName } from './cities';
import { toCitySearchKey, type CityArea } from './city-data-format';

const COUNTRY_ABBREVIATIONS: Record<string, string> = { AE: 'UAE', GB: 'UK', SA: 'KSA', US: 'USA' };

const searchKeysByCountry: Record<string, string[]> = {};

function listCountryKeys(countryCode: string): string[] {
  searchKeysByCountry[countryCode] ??= [
    countryCode,
    COUNTRY_ABBREVIATIONS[countryCode] ?? '',
    ...LANGUAGES.map((language) => getCountryName(countryCode, language)),
  ].map(toCitySearchKey);
  return searchKeysByCountry[countryCode];
}

/** Whether `searchKey` is the start of the area's region, of its country, or of both in turn. */
export function matchesArea(
  { region, regionCode, countryCode }: CityArea,
  searchKey: string,
): boolean {
  const regionKeys = region === '' ? [] : [region, regionCode].map(toCitySearchKey);
  return ['', ...regionKeys].some((regionKey) =>
    listCountryKeys(countryCode).some((countryKey) =>
      (regionKey + countryKey).startsWith(searchKey),
    ),
  );
}
