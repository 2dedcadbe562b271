import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '../src/ui/theme/configure-themes';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Native measurement returns nothing here; a tall viewport lets FlashList render its first rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('../src/bundled-modules', () => {
  const { createRequireContext } = require('./require-context');
  return {
    routeModules: createRequireContext('app', /\.tsx$/),
    recordKindModules: createRequireContext('.', /\/record-kinds\.ts$/),
    localeModules: createRequireContext('.', /\/locales\/\w+\.json$/),
  };
});

// React's development build captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

const missingKeyMessages: string[] = [];
const logError = console.error;
console.error = (message, ...details) => {
  if (String(message).startsWith('Missing translation key')) missingKeyMessages.push(message);
  // Live queries emit between a test's steps, outside act(), as they do on a phone.
  else if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

afterEach(() => {
  expect(missingKeyMessages.splice(0)).toEqual([]);
});
