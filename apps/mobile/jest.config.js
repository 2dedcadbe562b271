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
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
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
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
