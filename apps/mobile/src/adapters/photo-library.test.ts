import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createPhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function saveImage({ granted }: { granted: boolean }) {
  jest.clearAllMocks();
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  return createPhotoLibrary().saveImage('file:///gallery/1.jpg');
}

it('asks for write-only access', async () => {
  await saveImage({ granted: true });

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('creates an asset from the file', async () => {
  expect(await saveImage({ granted: true })).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///gallery/1.jpg');
});

it('saves nothing when access is denied', async () => {
  expect(await saveImage({ granted: false })).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
