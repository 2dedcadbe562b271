import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthentication } from '../ports/device-authentication';

async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export function createDeviceAuthentication(): DeviceAuthentication {
  return {
    hasScreenLock,
    async authenticateUser(texts) {
      if (!(await hasScreenLock())) return 'unavailable';
      const { success } = await authenticateAsync(texts);
      return success ? 'passed' : 'refused';
    },
  };
}
