import { createKeepAwake } from './keep-awake';

/** Both platforms keep the screen on while this set of tags is not empty. */
const mockActiveTags = new Set<string>();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep once the lock is released', () => {
  const releaseLock = createKeepAwake().acquireLock();

  releaseLock();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen on while another lock is held', () => {
  const keepAwake = createKeepAwake();
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
