import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import { defaultHashSha256 } from 'rxdb/plugins/core';
import { getRxStorageLocalstorage } from 'rxdb/plugins/storage-localstorage';
import { createCachedContent } from '../../src/adapters/cached-content';
import type { BundledContent } from '../../src/ports/bundled-content';
import type { Cryptography } from '../../src/ports/cryptography';
import type { DatabaseStorage } from '../../src/ports/database-storage';
import type { FileStore } from '../../src/ports/file-store';
import { createFakeFileStore } from '../fakes/file-store';
import type { SimulatedDevice } from '../simulated-device';

const FILES_KEY = 'files';

export function createBrowserBundledContent(): BundledContent {
  return createCachedContent(async (assetModule) => {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return response.text();
  });
}

export function createBrowserCryptography(): Cryptography {
  return {
    createUuid: () => crypto.randomUUID(),
    computeSha256: defaultHashSha256,
    computeBytesSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as BufferSource),
  };
}

export function createBrowserDatabaseStorage(device: SimulatedDevice): DatabaseStorage {
  const eraseAll = async (): Promise<void> => localStorage.clear();
  return {
    rxStorage: getRxStorageLocalstorage(),
    subscribeToCorruption: (listener) =>
      device.subscribe(({ isDatabaseCorrupt }) => {
        if (!isDatabaseCorrupt) return;
        device.setState({ isDatabaseCorrupt: false });
        listener();
      }),
    quarantineFiles: eraseAll,
    eraseAll,
  };
}

export async function loadBrowserFileStore(): Promise<FileStore> {
  const files = (await get<Map<string, string>>(FILES_KEY)) ?? new Map<string, string>();
  return createFakeFileStore(files, () => set(FILES_KEY, files));
}
