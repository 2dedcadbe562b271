import { statSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app';

// Jest does not inline requires, so it evaluates at least the app modules that a release bundle does.

const MAX_CONTENT_FILE_BYTES = 20_000;
/** Libraries, and the content that the fakes import. */
const IGNORED_PATH_PATTERN = /node_modules|packages\/(sample-photos|stories)/;
const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');

async function listModulesEvaluatedByHome() {
  const location = {
    source: 'city',
    latitude: 30,
    longitude: 31,
    accuracyKm: 5,
    countryCode: 'EG',
  };
  await renderApp({ settings: { location } });
  await screen.findByText(/^I prayed/);
  return Object.keys(require.cache);
}

it('evaluates no large content file for Home', async () => {
  const modulePaths = await listModulesEvaluatedByHome();

  const contentPaths = modulePaths.filter(
    (filePath) => filePath.endsWith('.json') && !IGNORED_PATH_PATTERN.test(filePath),
  );
  expect(contentPaths).not.toEqual([]);
  expect(
    contentPaths.filter((filePath) => statSync(filePath).size > MAX_CONTENT_FILE_BYTES),
  ).toEqual([]);
});

it('evaluates no screen route other than Home', async () => {
  const modulePaths = await listModulesEvaluatedByHome();

  const screenPaths = modulePaths.filter(
    (filePath) => filePath.startsWith(ROUTE_DIRECTORY) && !filePath.endsWith('_layout.tsx'),
  );
  expect(screenPaths).toEqual([path.join(ROUTE_DIRECTORY, '(main)/(tabs)/index.tsx')]);
});

it('does not evaluate the reference parser for Home', async () => {
  const modulePaths = await listModulesEvaluatedByHome();

  expect(modulePaths.filter((filePath) => filePath.includes('scripture/src/references/'))).toEqual(
    [],
  );
});
