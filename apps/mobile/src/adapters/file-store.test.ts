import { File, Paths } from 'expo-file-system';
import { createFileStore } from './file-store';

// jest-expo backs expo-file-system with that package's own in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const PATH = 'gallery/image.jpg';
const fileStore = createFileStore();

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteAll();
});

it.each([
  ['base64', 'AQID'],
  ['bytes', Uint8Array.of(1, 2, 3)],
])('writes %s into a new directory', async (_title, content) => {
  await fileStore.writeFile(PATH, content);

  expect(await fileStore.readBase64(PATH)).toBe('AQID');
});

it('replaces an existing file', async () => {
  await fileStore.writeFile(PATH, 'AQID');

  await fileStore.writeFile(PATH, 'BAUG');

  expect(await fileStore.readBase64(PATH)).toBe('BAUG');
});

it('keeps the previous content when a write fails', async () => {
  await fileStore.writeFile(PATH, 'AQID');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('disk is full');
  });

  await expect(fileStore.writeFile(PATH, 'BAUG')).rejects.toThrow('disk is full');

  expect(await fileStore.readBase64(PATH)).toBe('AQID');
});

it('deletes a file, and ignores a repeat', async () => {
  await fileStore.writeFile(PATH, 'AQID');

  await fileStore.deleteFile(PATH);
  await fileStore.deleteFile(PATH);

  expect(fileStore.hasFile(PATH)).toBe(false);
});

it('deletes all stored and cached files', async () => {
  const cachedPhoto = new File(Paths.cache, 'crop.jpg');
  cachedPhoto.create();
  await fileStore.writeFile(PATH, 'AQID');

  await fileStore.deleteAll();

  expect([fileStore.hasFile(PATH), cachedPhoto.exists]).toEqual([false, false]);
});
