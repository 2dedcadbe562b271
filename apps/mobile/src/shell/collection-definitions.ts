import { conversationsCollections } from '../features/ask/conversation/collections';
import { imageStudioCollections } from '../features/image-studio/collections';
import { gamesCollections } from '../features/play/common/collections';
import { mosqueBuilderCollections } from '../features/play/mosque-builder/collections';
import { storiesCollections } from '../features/play/stories/collections';
import { scansCollections } from '../features/scan/history/collections';
import { affirmationsCollections } from '../features/worship/affirmations/collections';
import { quranCollections } from '../features/worship/quran/collections';
import { preferencesCollections } from '../services/preferences/collections';
import { walletCollections } from '../services/wallet/collections';

/** RxDB's free edition opens at most 13 collections. */
export const COLLECTION_DEFINITIONS = [
  ...affirmationsCollections,
  ...conversationsCollections,
  ...gamesCollections,
  ...imageStudioCollections,
  ...mosqueBuilderCollections,
  ...preferencesCollections,
  ...quranCollections,
  ...scansCollections,
  ...storiesCollections,
  ...walletCollections,
];
