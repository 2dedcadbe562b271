import { File } from 'expo-file-system';
import { createDownloadStore } from './download-store';

const mockUris = new Set<string>();
jest.mock('expo-crypto', () => ({ randomUUID: () => 'transfer' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...segments) {
    const uri = segments.join('/');
    return {
      uri,
      parentDirectory: { create() {} },
      get exists() {
        return mockUris.has(uri);
      },
      delete: () => mockUris.delete(uri),
      async move(destination) {
        mockUris.delete(uri);
        mockUris.add(destination.uri);
      },
    };
  },
}));

const store = createDownloadStore();

/** Like Android, creates the destination before `finishTransfer` settles. */
function downloadFile(finishTransfer, { signal } = new AbortController()) {
  File.downloadFileAsync = (_url, file) => {
    mockUris.add(file.uri);
    return finishTransfer();
  };
  return store.downloadFile('https://audio.example/1.mp3', 'surah/1.mp3', signal);
}

beforeEach(() => mockUris.clear());

it('exposes a file only once it is complete', async () => {
  const download = downloadFile(async () => {});
  expect(store.findUri('surah/1.mp3')).toBeUndefined();

  await download;

  expect(store.findUri('surah/1.mp3')).toBe('file:///cache/downloads/surah/1.mp3');
});

it('deletes the partial file of a failed download', async () => {
  await expect(downloadFile(() => Promise.reject(new Error('reset')))).rejects.toThrow('reset');

  expect(mockUris.size).toBe(0);
});

it('rejects on abort when the native download stays pending', async () => {
  const abortController = new AbortController();
  const download = downloadFile(() => new Promise(() => {}), abortController);

  abortController.abort();

  await expect(download).rejects.toThrow('aborted');
});
