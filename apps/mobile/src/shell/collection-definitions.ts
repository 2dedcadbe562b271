import type { AnyCollectionDefinition } from '../database/collection-definition';
import { recordCollection } from '../database/records/collections';
import {
  conversationCollection,
  messageCollection,
} from '../features/ask/conversation/collections';
import { generatedImageCollection } from '../features/image-studio/collections';
import { gameScoreCollection } from '../features/play/common/collections';
import { mosqueCollection } from '../features/play/mosque-builder/collections';
import { scanCollection } from '../features/scan/history/collections';
import { settingCollection } from '../services/preferences/collections';
import { walletCollection } from '../services/wallet/collections';

/** RxDB's free edition opens at most 13 collections, so small data is stored as records. */
export const COLLECTION_DEFINITIONS: readonly AnyCollectionDefinition[] = [
  conversationCollection,
  messageCollection,
  scanCollection,
  generatedImageCollection,
  gameScoreCollection,
  mosqueCollection,
  recordCollection,
  settingCollection,
  walletCollection,
];
