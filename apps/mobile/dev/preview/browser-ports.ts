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

const FILES_KEY = 'files';

export function createBrowserBundledContent(): BundledContent {
  return createCachedContent(async (assetModule) => {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return response.text();
  });
}

export function createBrowserCryptography(): Cryptography {
  return { createUuid: () => crypto.randomUUID(), computeSha256: defaultHashSha256 };
}

export function createBrowserDatabaseStorage(): DatabaseStorage {
  return { rxStorage: getRxStorageLocalstorage(), eraseAll: async () => localStorage.clear() };
}

export async function loadBrowserFileStore(): Promise<FileStore> {
  const files = (await get<Map<string, string>>(FILES_KEY)) ?? new Map<string, string>();
  return createFakeFileStore(files, () => set(FILES_KEY, files));
}
