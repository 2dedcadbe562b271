import type { CityArea } from '../../../apps/mobile/src/services/location/city-data-format';
import additionalNames from './additional-names.json';
import currentNames from './current-names.json';
import { readDivisionNames, type Place } from './geonames';
import { COMPLETE_COUNTRY_CODES, hasName, selectPlaces } from './select-places';

export interface SourceCity {
  name: string;
  latitude: number;
  longitude: number;
  population: number;
  area: CityArea;
  alternateNames: string[];
}

const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
/** GeoNames romanizes names in caseless scripts by machine, in lower case: "kai luo", "alqahrt". */
const MACHINE_ROMANIZATION_PATTERN = /^\P{Lu}*[a-z]\P{Lu}*$/u;
const DIVISION_WORD_PATTERN = /^(?:Daerah|Bahagian) | (?:District|Division|Agency)$/;

/** Where people name a city together with its state or province. */
const REGION_COUNTRY_CODES = ['AU', 'CA', 'GB', 'US', 'PK', 'IN', 'BD', 'MY'];

/** Its status is disputed, so it is listed once and without a country. */
const JERUSALEM_KEY = 'Jerusalem, IL';
const OMITTED_KEYS = ['East Jerusalem, PS', 'West Jerusalem, IL'];

/** Both are by "<GeoNames' name>, <country code>". */
const ADDITIONAL_NAMES: Record<string, string[]> = additionalNames;
const CURRENT_NAMES: Record<string, string> = currentNames;

function getPlaceKey({ name, countryCode }: Place): string {
  return `${name}, ${countryCode}`;
}

function assertKeysExist(places: Place[]): void {
  const placeKeys = new Set(places.map(getPlaceKey));
  const unknownKeys = Object.keys({ ...ADDITIONAL_NAMES, ...CURRENT_NAMES }).filter(
    (key) => !placeKeys.has(key),
  );
  if (unknownKeys.length > 0) {
    throw new Error(`each name override must match a place, received ${unknownKeys.join('; ')}`);
  }
}

/** A district that is not named after one of its towns, such as Swat, finds its largest town. */
function addDistrictNames(places: Place[]): void {
  const placesByDistrict = new Map<string, Place[]>();
  for (const place of places.filter(({ countryCode }) =>
    COMPLETE_COUNTRY_CODES.includes(countryCode),
  )) {
    const code = `${place.countryCode}.${place.regionCode}.${place.districtCode}`;
    placesByDistrict.set(code, [...(placesByDistrict.get(code) ?? []), place]);
  }
  for (const [code, fullName] of readDivisionNames('admin2')) {
    const name = fullName.replace(DIVISION_WORD_PATTERN, '');
    const districtPlaces = placesByDistrict.get(code) ?? [];
    if (!districtPlaces.some((place) => hasName(place, name)))
      districtPlaces[0]?.alternateNames.push(name);
  }
}

function toCityArea(place: Place, regionNames: Map<string, string>): CityArea {
  const { countryCode, regionCode, timeZone } = place;
  const regionName = REGION_COUNTRY_CODES.includes(countryCode)
    ? regionNames.get(`${countryCode}.${regionCode}`)
    : undefined;
  return {
    region: regionName?.replace(DIVISION_WORD_PATTERN, '') ?? '',
    // GeoNames codes US states by their postal abbreviation, and most other regions by a number.
    regionCode: countryCode === 'US' ? regionCode : '',
    countryCode: getPlaceKey(place) === JERUSALEM_KEY ? '' : countryCode,
    timeZone,
  };
}

function listAlternateNames(place: Place): string[] {
  return place.alternateNames
    .filter(
      (alias) => !AIRPORT_CODE_PATTERN.test(alias) && !MACHINE_ROMANIZATION_PATTERN.test(alias),
    )
    .concat(place.name, ADDITIONAL_NAMES[getPlaceKey(place)] ?? []);
}

/** Largest first. */
export function readCities(): SourceCity[] {
  const places = selectPlaces().filter((place) => !OMITTED_KEYS.includes(getPlaceKey(place)));
  assertKeysExist(places);
  addDistrictNames(places);

  const regionNames = readDivisionNames('admin1');
  return places.map((place) => ({
    name: CURRENT_NAMES[getPlaceKey(place)] ?? place.name,
    latitude: place.latitude,
    longitude: place.longitude,
    population: place.population,
    area: toCityArea(place, regionNames),
    alternateNames: listAlternateNames(place),
  }));
}
