import { render, screen } from '@testing-library/react-native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { createFakeAnswer } from '../dev/fakes/chat-service';
import { askQuestion } from './ask-actions';
import { pressButton, pressControl } from './user-actions';

// jest-expo mocks the remaining native modules.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../app.config').default },
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('../dev/harness/libsql-connection').createLibsqlConnection(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-iap', () => ({
  ErrorCode: {},
  initConnection: async () => true,
  getAvailablePurchases: async () => [],
  getPendingTransactionsIOS: async () => [],
  purchaseErrorListener: () => ({ remove() {} }),
  purchaseUpdatedListener: () => ({ remove() {} }),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('@siteed/audio-studio', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-local-authentication', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
// Jest has no Metro asset registry.
jest.mock('../src/adapters/bundled-content', () => ({
  createBundledContent: require('./node-bundled-content').createNodeBundledContent,
}));

const SERVER_URL = 'https://api.example';
const RESPONSE_BODIES = {
  [`${SERVER_URL}/info`]: JSON.stringify({
    modelProviderName: 'Provider',
    voiceName: 'voice',
    voiceLanguages: [],
  }),
  [`${SERVER_URL}/v1/chat`]: `event: answer\ndata: ${JSON.stringify(createFakeAnswer('en'))}\n\n`,
};

function loadRootComponent() {
  process.env.EXPO_PUBLIC_API_URL = SERVER_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

it('holds the splash screen before the first render', () => {
  loadRootComponent();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it('onboards and answers a question through the production adapters', async () => {
  global.fetch = async (url) => new Response(RESPONSE_BODIES[url]);
  const RootComponent = loadRootComponent();
  render(<RootComponent />);

  await pressButton('Continue');
  await pressButton('Get started');
  await pressControl('tab', 'Ask');
  await askQuestion();
  await pressButton('Agree and continue');

  expect(await screen.findByText('Sample Hanbali position.')).toBeOnTheScreen();
});
