import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];

/** Only adapters may import these. */
const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-status-bar',
  '@siteed/*',
  'react-native-image-crop-picker',
  'react-native-notify-kit',
  'react-native-view-shot',
];

/** Node and browsers have these, so tests would pass and the phone would crash. */
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['any', 'timeout'].map((property) => ({ object: 'AbortSignal', property })),
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
];

/** Each of these directories holds several features. */
const FEATURE_GROUPS = ['ask', 'play', 'scan', 'settings', 'worship'];

function listAppDirectory(directory) {
  return readdirSync(new URL(`${APP}/${directory}`, import.meta.url));
}

const FEATURES = listAppDirectory('features').flatMap((name) =>
  FEATURE_GROUPS.includes(name)
    ? listAppDirectory(`features/${name}`).map((feature) => `${name}/${feature}`)
    : name,
);

/** Limits a feature or service to its own locale file and the common one, and keeps screens out of its index. */
function createModuleRules(layer, name) {
  return {
    files: [`${APP}/${layer}/${name}/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.name="useTranslation"] Literal:not([value="${name}"], [value="common"])`,
          message: `The namespace must be "${name}" or "common".`,
        },
        {
          selector: 'ExportNamedDeclaration[source] > ExportSpecifier[exported.name=/Screen$/]',
          message: 'Routes import screens by path.',
        },
      ],
    },
  };
}

/** `layers` lists paths below `root`, highest layer first. No layer imports from a higher one. */
function createLayerZones(root, layers) {
  const layerPaths = layers.map((names) => names.map((name) => `${root}/${name}`));
  return layerPaths.slice(1).map((target, index) => ({
    target,
    from: layerPaths.slice(0, index + 1).flat(),
  }));
}

/** A feature imports another only through its index.ts. */
function createFeatureZones(root, features) {
  return features.map((feature) => ({
    target: `${root}/features/${feature}`,
    from: `${root}/features`,
    except: [feature, ...features.map((name) => `${name}/index.ts`)],
  }));
}

function createServerZones() {
  return [
    ...createLayerZones(SERVER, [
      ['main.ts', 'list-reports.ts', 'start-server.ts', 'create-server.ts', 'v1-routes.ts'],
      ['features', 'server-context.ts'],
      ['grounding'],
      ['corpus'],
      ['models'],
      ['rate-limits'],
      ['database', 'metrics'],
      ['http'],
    ]),
    ...createFeatureZones(SERVER, readdirSync(new URL(`${SERVER}/features`, import.meta.url))),
    { target: `${SERVER}/corpus/search`, from: `${SERVER}/corpus/import` },
    { target: `${SERVER}/corpus/import`, from: `${SERVER}/corpus/search` },
  ];
}

function createImportZones() {
  const layers = [
    ['app'],
    ['shell'],
    ['features'],
    ['services'],
    ['ui', 'ports', 'database', 'i18n', 'adapters'],
  ];
  const resolveLayer = (names) => names.map((name) => `${APP}/${name}`);
  return [
    { target: 'packages', from: ['apps', 'tools'] },
    {
      target: APP,
      from: ['quran-text', 'quran-imlai-text'].map((name) => `packages/scripture/src/${name}.ts`),
      message: 'This puts whole editions into the bytecode. Use services/content.',
    },
    {
      target: APP,
      from: [
        'apps/mobile/dev',
        'apps/mobile/test',
        'apps/server',
        'tools',
        'packages/sample-photos',
      ],
    },
    {
      target: 'apps/server/src',
      from: [
        'apps/server/dev',
        'apps/server/test',
        'apps/mobile',
        'tools',
        'packages/sample-photos',
      ],
    },
    {
      target: resolveLayer([
        'app',
        'shell',
        'features',
        'services',
        'ui',
        'ports',
        'database',
        'i18n',
      ]),
      from: `${APP}/adapters`,
    },
    ...createLayerZones(APP, layers),
    ...createFeatureZones(APP, FEATURES),
    ...createServerZones(),
  ];
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.expo',
    'apps/mobile/{ios,android}',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'import/namespace': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommendedTypeChecked.map(({ rules }) => rules)),
      // A port returns a promise even where its implementation is synchronous.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: createImportZones() },
      ],
    },
  },
  {
    files: [`${APP}/**`, 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES,
        {
          property: 'incrementalUpsert',
          message: 'After one failed write it rejects every retry. Use upsert.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'crypto',
        'FinalizationRegistry',
        'Buffer',
        'window',
        'document',
        'localStorage',
      ],
    },
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/adapters/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Use a port.' }] },
      ],
    },
  },
  FEATURES.map((name) => createModuleRules('features', name)),
  listAppDirectory('services').map((name) => createModuleRules('services', name)),
  {
    files: ['tools/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/test/**'], message: 'Move shared code to dev/harness.' }] },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
