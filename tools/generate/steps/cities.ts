import { LANGUAGES } from '@companion/contracts/language';
import {
  COORDINATE_SCALE,
  toCitySearchKey,
  type CityTable,
  type NameIndex,
} from '../../../apps/mobile/src/services/location/city-data-format';
import { resolveRepositoryPath } from '../../repository-paths';
import { GEONAMES_PATHS } from '../cities/geonames';
import { readCities, type SourceCity } from '../cities/read-cities';
import type { GenerateStep } from '../generate-step';

/** The scripts of the app's languages. */
const SEARCHABLE_KEY_PATTERN = /^(?:[a-z]+|\p{Script=Arabic}+|\p{Script=Bengali}+)$/u;

/** For ranking the towns whose population GeoNames lacks. */
const MIN_POPULATION_IN_THOUSANDS = 5;

const LOADER_DECLARATION = `import type { CityTable, NameIndex } from '../city-data-format';
declare const cityData: {
  loadTable(): CityTable;
  loadCountryNames(): Record<string, Record<string, string>>;
  nameIndexLoaders: Record<string, () => NameIndex>;
};
export = cityData;
`;

function createCityTable(cities: SourceCity[]): CityTable {
  const areasByKey = new Map(cities.map(({ area }) => [JSON.stringify(area), area]));
  const areaKeys = [...areasByKey.keys()];
  return {
    names: cities.map(({ name }) => name),
    latitudes: cities.map(({ latitude }) => Math.round(latitude * COORDINATE_SCALE)),
    longitudes: cities.map(({ longitude }) => Math.round(longitude * COORDINATE_SCALE)),
    populationsInThousands: cities.map(({ population }) =>
      Math.max(Math.ceil(population / 1000), MIN_POPULATION_IN_THOUSANDS),
    ),
    areaIndexes: cities.map(({ area }) => areaKeys.indexOf(JSON.stringify(area))),
    areas: [...areasByKey.values()],
  };
}

function listSearchKeys(names: string[]): string[] {
  return [...new Set(names.map(toCitySearchKey))].filter((key) => SEARCHABLE_KEY_PATTERN.test(key));
}

function createNameIndexes(cities: SourceCity[]): Map<string, NameIndex> {
  const indexesByLetter = new Map<string, NameIndex>();
  cities.forEach((city, rowIndex) => {
    const primaryKeys = listSearchKeys([city.name]);
    for (const key of listSearchKeys([city.name, ...city.alternateNames])) {
      const field = primaryKeys.includes(key) ? 'primaryNames' : 'alternateNames';
      const nameIndex = indexesByLetter.get(key.charAt(0)) ?? {
        primaryNames: '\n',
        alternateNames: '\n',
      };
      nameIndex[field] += `${key}\t${rowIndex}\n`;
      indexesByLetter.set(key.charAt(0), nameIndex);
    }
  });
  return indexesByLetter;
}

/** Hermes has no `Intl.DisplayNames`, so the app needs these names as data. */
function createCountryNames(
  cities: SourceCity[],
  language: string,
): Record<string, string | undefined> {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const countryCodes = new Set(cities.map(({ area }) => area.countryCode));
  return Object.fromEntries([...countryCodes].map((code) => [code, displayNames.of(code)]));
}

function getNameIndexPath(letter: string): string {
  return `names/${letter.charCodeAt(0)}.json`;
}

/** Each `require` is inside a function, so that the app evaluates a file on first use. */
function createLoaderSource(letters: string[]): string {
  const loaders = letters.map(
    (letter) => `    '${letter}': () => require('./${getNameIndexPath(letter)}'),`,
  );
  return `module.exports = {
  loadTable: () => require('./table.json'),
  loadCountryNames: () => require('./country-names.json'),
  nameIndexLoaders: {
${loaders.join('\n')}
  },
};
`;
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('apps/mobile/src/services/location/generated'),
  inputPaths: GEONAMES_PATHS,
  createFiles() {
    const cities = readCities();
    const nameIndexes = createNameIndexes(cities);
    const countryNames = LANGUAGES.map((language) => [
      language,
      createCountryNames(cities, language),
    ]);
    return {
      'table.json': JSON.stringify(createCityTable(cities)),
      'country-names.json': JSON.stringify(Object.fromEntries(countryNames)),
      ...Object.fromEntries(
        [...nameIndexes].map(([letter, nameIndex]) => [
          getNameIndexPath(letter),
          JSON.stringify(nameIndex),
        ]),
      ),
      'city-data.cjs': createLoaderSource([...nameIndexes.keys()]),
      'city-data.d.cts': LOADER_DECLARATION,
    };
  },
};
