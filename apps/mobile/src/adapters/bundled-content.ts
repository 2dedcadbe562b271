import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledContent } from '../ports/bundled-content';
import { createCachedContent } from './cached-content';

async function readAssetText(assetModule: number): Promise<string> {
  // In a release build this uses no network: Android copies the resource to the cache directory.
  const { name, localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).text();
}

export function createBundledContent(): BundledContent {
  return createCachedContent(readAssetText);
}
