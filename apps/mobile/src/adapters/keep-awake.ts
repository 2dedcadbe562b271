import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../ports/keep-awake';

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `lock-${++lockCount}`;
      // Android rejects both calls while the app has no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
  };
}
