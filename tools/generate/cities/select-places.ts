import { computeDistanceKm } from '@companion/prayer/geodesy';
import { toCitySearchKey } from '../../../apps/mobile/src/services/location/city-data-format';
import additionalTowns from './additional-towns.json';
import { readPlaces, readRecentTowns, type Place, type Town } from './geonames';

const MIN_POPULATION = 15_000;
/** Capitals of countries and of their regions. */
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];

/** Here GeoNames marks few district seats and understates populations, so every town is listed. */
export const COMPLETE_COUNTRY_CODES = ['BD', 'PK', 'IN', 'MY', 'BN', 'SO', 'DJ', 'ET', 'KE'];

/** The other countries where the app's languages are spoken, and the classes of their seats. */
const SEAT_COUNTRY_CODES: Record<string, string[]> = {
  PPLA2: 'GB IE US CA AU NZ ZA NG FR BE CH MA DZ TN MR SN ML NE TD GN CI BF CM'.split(' '),
  PPLA3: ['FR', 'MA'],
};

/** A town this close to a listed place is that place under another spelling, or a part of it. */
const SAME_PLACE_RADIUS_KM = 1;
const SAME_NAME_RADIUS_KM = 30;

function isListed({ population, featureCode, countryCode }: Place): boolean {
  return (
    population >= MIN_POPULATION ||
    CAPITAL_FEATURE_CODES.includes(featureCode) ||
    COMPLETE_COUNTRY_CODES.includes(countryCode) ||
    (SEAT_COUNTRY_CODES[featureCode] ?? []).includes(countryCode)
  );
}

export function hasName(place: Place, name: string): boolean {
  return [place.name, ...place.alternateNames].map(toCitySearchKey).includes(toCitySearchKey(name));
}

/** Adds `town` to the places of its country, or adds its name to the place that it duplicates. */
function mergeTown(countryPlaces: Place[], town: Town): void {
  const nearbyPlaces = countryPlaces.filter(
    (place) =>
      Math.abs(place.latitude - town.latitude) < 1 &&
      computeDistanceKm(place, town) < SAME_NAME_RADIUS_KM,
  );
  const samePlace =
    nearbyPlaces.find((place) => hasName(place, town.name)) ??
    nearbyPlaces.find((place) => computeDistanceKm(place, town) < SAME_PLACE_RADIUS_KM);
  if (samePlace) {
    samePlace.alternateNames.push(town.name);
  } else {
    // Each of COMPLETE_COUNTRY_CODES has one UTC offset.
    const timeZone = (nearbyPlaces[0] ?? countryPlaces[0])?.timeZone ?? '';
    countryPlaces.push({
      ...town,
      alternateNames: [],
      featureCode: 'PPL',
      population: 0,
      timeZone,
    });
  }
}

/** Largest first. additional-towns.json holds district seats that neither export has. */
export function selectPlaces(): Place[] {
  const places = readPlaces().filter(isListed);
  const towns = [
    ...readRecentTowns(),
    ...additionalTowns.map((town) => ({ ...town, districtCode: '' })),
  ];
  const completedPlaces = COMPLETE_COUNTRY_CODES.flatMap((countryCode) => {
    const countryPlaces = places.filter((place) => place.countryCode === countryCode);
    for (const town of towns) if (town.countryCode === countryCode) mergeTown(countryPlaces, town);
    return countryPlaces;
  });
  return [...new Set([...places, ...completedPlaces])].sort(
    (left, right) => right.population - left.population,
  );
}
