import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { createDeviceAuthentication } from './device-authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['no screen lock', 0, undefined, 'unavailable'],
  ['the right passcode', 1, { success: true }, 'passed'],
  ['a cancelled prompt', 3, { success: false, error: 'user_cancel' }, 'refused'],
  ['too many failed attempts', 3, { success: false, error: 'lockout' }, 'refused'],
])('reports %s', async (_case, securityLevel, nativeResult, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await createDeviceAuthentication().authenticateUser({})).toBe(expectedResult);
});
