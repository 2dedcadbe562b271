import { getVerseId, getVerseKey, VERSE_COUNT } from '@companion/scripture/verse-ids';
import { useRecords, useRecordStore } from '../../../database/records';
import { useSetting } from '../../../services/preferences';
import { useFailureToast } from '../../../ui';
import { readingPositionSetting } from './reader-settings';
import { earlierPositionKind } from './record-kinds';

const MAX_EARLIER_POSITION_COUNT = 20;

interface ReadingPositions {
  /** Newest first; undefined while loading. */
  verseIds: number[] | undefined;
  /** Moves the position at `previousVerseId`, or adds one. Every other position stays. */
  savePosition: (verseId: number, previousVerseId: number) => void;
}

export function useReadingPositions(): ReadingPositions {
  const showFailure = useFailureToast();
  const [lastPosition, saveLastPosition] = useSetting(readingPositionSetting);
  const store = useRecordStore(earlierPositionKind);
  const earlierVerseIds = useRecords(earlierPositionKind, { order: 'newestFirst' })?.map(
    ({ ref }) => Number(ref),
  );
  const lastVerseId = lastPosition && getVerseId(lastPosition);

  function savePosition(verseId: number, previousVerseId: number): void {
    earlierVerseIds?.forEach((earlierVerseId, index) => {
      if (earlierVerseId === previousVerseId || index >= MAX_EARLIER_POSITION_COUNT)
        store.deleteRecord(String(earlierVerseId)).catch(showFailure);
    });
    if (lastVerseId && lastVerseId !== previousVerseId)
      store.saveRecord(String(lastVerseId), {}).catch(showFailure);
    saveLastPosition(getVerseKey(verseId > VERSE_COUNT ? 1 : verseId));
  }

  const verseIds =
    lastVerseId && earlierVerseIds
      ? [...new Set([lastVerseId, ...earlierVerseIds])]
      : earlierVerseIds;
  return { verseIds, savePosition };
}
