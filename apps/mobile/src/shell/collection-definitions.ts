import { affirmationsCollections } from '../features/affirmations/collections';
import { conversationsCollections } from '../features/conversations/collections';
import { gamesCollections } from '../features/games/collections';
import { imageStudioCollections } from '../features/image-studio/collections';
import { mosqueBuilderCollections } from '../features/mosque-builder/collections';
import { preferencesCollections } from '../features/preferences/collections';
import { quranCollections } from '../features/quran/collections';
import { scansCollections } from '../features/scans/collections';
import { storiesCollections } from '../features/stories/collections';
import { walletCollections } from '../features/wallet/collections';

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
