import { matchesArea } from './area-search';
import { getCity, type City } from './cities';
import { toCitySearchKey } from './city-data-format';
import cityData from './generated/city-data.cjs';

const MAX_RESULT_COUNT = 20;

const WORD_SEPARATOR_PATTERN = /[\s,،(/-]+/;
/** As in "District of Columbia, United States". */
const MAX_AREA_WORD_COUNT = 5;

/** From this length exact matches precede prefix matches. A shorter key is usually unfinished. */
const MIN_COMPLETE_KEY_LENGTH = 4;

/**
 * A city's score is its population times the weight of its best match.
 * Alternate names weigh far less because many are historical: Chittagong was once "Islamabad".
 */
const MATCH_KINDS = [
  { field: 'primaryNames', isExact: true, weight: 100 },
  { field: 'alternateNames', isExact: true, weight: 4 },
  { field: 'primaryNames', isExact: false, weight: 3 },
  { field: 'alternateNames', isExact: false, weight: 0.2 },
] as const;

function findRowIndexes(names: string, linePrefix: string): Set<number> {
  const rowIndexes = new Set<number>();
  let offset = names.indexOf(linePrefix);
  while (offset !== -1 && rowIndexes.size < MAX_RESULT_COUNT) {
    const lineEnd = names.indexOf('\n', offset + 1);
    rowIndexes.add(Number(names.slice(names.indexOf('\t', offset) + 1, lineEnd)));
    offset = names.indexOf(linePrefix, lineEnd);
  }
  return rowIndexes;
}

function searchNames(name: string): City[] {
  const key = toCitySearchKey(name);
  const nameIndex = cityData.nameIndexLoaders[key.charAt(0)]?.();
  if (!nameIndex) return [];

  const matches = new Map<number, { city: City; isComplete: boolean; score: number }>();
  for (const { field, isExact, weight } of MATCH_KINDS) {
    const linePrefix = isExact ? `\n${key}\t` : `\n${key}`;
    const isComplete = isExact && key.length >= MIN_COMPLETE_KEY_LENGTH;
    for (const rowIndex of findRowIndexes(nameIndex[field], linePrefix)) {
      if (matches.has(rowIndex)) continue;
      const city = getCity(rowIndex);
      matches.set(rowIndex, { city, isComplete, score: city.populationInThousands * weight });
    }
  }
  return [...matches.values()]
    .sort(
      (left, right) =>
        Number(right.isComplete) - Number(left.isComplete) || right.score - left.score,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}

/**
 * Finds cities by the start of any of their names in Latin, Arabic or Bengali script. The start of
 * a region, a country or both may follow the name, as in "London, Ontario" or "cairo egypt".
 */
export function searchCities(query: string): City[] {
  const words = query.split(WORD_SEPARATOR_PATTERN);
  const minNameWordCount = Math.max(words.length - MAX_AREA_WORD_COUNT, 1);
  for (let nameWordCount = words.length; nameWordCount >= minNameWordCount; nameWordCount--) {
    const areaKey = toCitySearchKey(words.slice(nameWordCount).join(' '));
    const cities = searchNames(words.slice(0, nameWordCount).join(' ')).filter(
      (city) => areaKey === '' || matchesArea(city, areaKey),
    );
    if (cities.length > 0) return cities;
  }
  return [];
}
