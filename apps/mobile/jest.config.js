const { availableParallelism } = require('node:os');
const { listPlatformFiles, listTestsOfFile } = require('./test/platform-tests');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'mingo',
  '@shopify/flash-list',
  '@siteed',
  'adhan',
  'country-to-currency',
];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    setupFilesAfterEnv: ['<rootDir>/test/setup-accessibility.ts', '<rootDir>/test/setup.ts'],
    fakeTimers: {
      // RxDB waits on timers, so fake ones must keep advancing.
      advanceTimers: true,
      // StatusBar keeps its last handle, and passing a fake one to Node's clearImmediate stalls the event loop.
      doNotFake: ['setImmediate', 'clearImmediate'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', ['{src,test,dev}/**/*.test.{ts,tsx}']),
    createProject('android', [
      'test/production-entry.test.tsx',
      ...listPlatformFiles().flatMap(listTestsOfFile),
    ]),
  ],
  testTimeout: 180_000,
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1500MB',
};
