import { LANGUAGES } from '@companion/contracts/language';
import {
  toCitySearchKey,
  type NameIndex,
} from '../../../apps/mobile/src/features/location/city-data-format';
import { resolveRepositoryPath } from '../../repository-paths';
import { readCities, type SourceCity } from '../cities/read-cities';
import type { GenerateStep } from '../generate-step';

/** The scripts of the app's languages. */
const SEARCHABLE_KEY_PATTERN = /^(?:[a-z]+|\p{Script=Arabic}+|\p{Script=Bengali}+)$/u;

const LOADER_DECLARATION = `import type { CityRow, NameIndex } from '../city-data-format';
declare const cityData: {
  loadRows(): readonly CityRow[];
  loadCountryNames(): Record<string, Record<string, string>>;
  nameIndexLoaders: Record<string, () => NameIndex>;
};
export = cityData;
`;

function createNameIndexes(cities: SourceCity[]): Map<string, NameIndex> {
  const indexesByLetter = new Map<string, NameIndex>();
  cities.forEach((city, rowIndex) => {
    for (const field of ['primaryNames', 'alternateNames'] as const) {
      const keys = city[field]
        .map(toCitySearchKey)
        .filter((key) => SEARCHABLE_KEY_PATTERN.test(key));
      for (const key of new Set(keys)) {
        const nameIndex = indexesByLetter.get(key.charAt(0)) ?? {
          primaryNames: '\n',
          alternateNames: '\n',
        };
        nameIndex[field] += `${key}\t${rowIndex}\n`;
        indexesByLetter.set(key.charAt(0), nameIndex);
      }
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
  const countryCodes = new Set(cities.map(({ row: [, , countryCode] }) => countryCode));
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
  loadRows: () => require('./rows.json'),
  loadCountryNames: () => require('./country-names.json'),
  nameIndexLoaders: {
${loaders.join('\n')}
  },
};
`;
}

export const step: GenerateStep = {
  outputDirectory: resolveRepositoryPath('apps/mobile/src/features/location/generated'),
  inputPaths: [
    resolveRepositoryPath('apps/mobile/src/features/location/city-data-format.ts'),
    resolveRepositoryPath('packages/scripture/src/arabic-normalization.ts'),
  ],
  createFiles() {
    const cities = readCities();
    const nameIndexes = createNameIndexes(cities);
    const countryNames = LANGUAGES.map((language) => [
      language,
      createCountryNames(cities, language),
    ]);
    return {
      'rows.json': JSON.stringify(cities.map(({ row }) => row)),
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
