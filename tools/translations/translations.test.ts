import { LANGUAGES } from '@companion/contracts/language';
import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import { resolveRepositoryPath } from '../repository-paths';
import { findTranslationProblems } from './find-translation-problems';

const jsonPaths = globSync('{apps,packages}/**/*.json', {
  cwd: resolveRepositoryPath(),
  ignore: ['**/{node_modules,generated,dist,ios,android}/**'],
});

/** Returns `[keyPath, value]` for `value` and everything nested in it. */
function listNodes(value, keyPath = '') {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [keyPath, value],
    ...children.flatMap(([key, child]) => listNodes(child, `${keyPath}/${key}`)),
  ];
}

function readJson(path) {
  return JSON.parse(readFileSync(resolveRepositoryPath(path), 'utf8'));
}

/** Compares every string of parallel values, one per language, by key path. */
function findProblems(valuesByLanguage, location) {
  const textsByKeyPath = new Map();
  for (const language of LANGUAGES) {
    for (const [keyPath, text] of listNodes(valuesByLanguage[language], location)) {
      if (typeof text === 'string')
        textsByKeyPath.set(keyPath, { ...textsByKeyPath.get(keyPath), [language]: text });
    }
  }
  return [...textsByKeyPath].flatMap(([keyPath, texts]) =>
    findTranslationProblems(texts).map((problem) => `${keyPath}: ${problem}`),
  );
}

/** An object with `en` alone is deliberately untranslated. */
function listLocalizedTexts(path) {
  return listNodes(readJson(path)).filter(
    ([, node]) => LANGUAGES.filter((language) => typeof node?.[language] === 'string').length > 1,
  );
}

const localeDirectories = jsonPaths
  .filter((path) => path.endsWith('/locales/en.json'))
  .map((path) => path.replace('/en.json', ''));

it.each(localeDirectories)('%s is translated into every language', (directory) => {
  const locales = Object.fromEntries(
    LANGUAGES.map((language) => [language, readJson(`${directory}/${language}.json`)]),
  );

  expect(findProblems(locales, '')).toEqual([]);
});

it.each(jsonPaths.filter((path) => listLocalizedTexts(path).length > 0))(
  '%s is translated into every language',
  (path) => {
    const problems = listLocalizedTexts(path).flatMap(([keyPath, texts]) =>
      findProblems(texts, keyPath),
    );

    expect(problems).toEqual([]);
  },
);
