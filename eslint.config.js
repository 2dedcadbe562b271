import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];

/** Only adapters may import these. */
const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-status-bar',
  '@siteed/*',
  'react-native-image-crop-picker',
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
    ...layers.slice(1).map((layer, index) => ({
      target: resolveLayer(layer),
      from: resolveLayer(layers.slice(0, index + 1).flat()),
    })),
    ...FEATURES.map((feature) => ({
      target: `${APP}/features/${feature}`,
      from: `${APP}/features`,
      except: [feature, ...FEATURES.map((name) => `${name}/index.ts`)],
    })),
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
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
