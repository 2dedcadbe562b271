import { getVerseKey } from '@companion/scripture/verse-ids';
import { findRecitedWordIndex, type VerseTimings } from '@companion/scripture/word-timings';
import { useDependencies } from '../../../../ports/dependencies';
import { useContents } from '../../../../services/content';
import { useSettingValue } from '../../../../services/preferences';
import { usePlayback } from '../recitation-context';
import { reciterSetting } from '../recitation-settings';

interface RecitedPosition {
  verseId: number | undefined;
  /** Undefined during a basmala, and for a verse without timings. */
  wordIndex: number | undefined;
}

export function useRecitedPosition(): RecitedPosition {
  const { bundledContent } = useDependencies();
  const reciterId = useSettingValue(reciterSetting);
  const verseId = usePlayback((state) => state?.cursor.verseId);
  const verseKey = verseId === undefined ? undefined : getVerseKey(verseId);
  const path = verseKey && `timings/${reciterId}/${verseKey.surahNumber}`;
  const files = useContents<VerseTimings[][]>(path && bundledContent.hasFile(path) ? [path] : []);
  const timings = verseKey && files.value?.[0]?.[verseKey.verseNumber - 1];
  const wordIndex = usePlayback((state) =>
    state && timings && !state.cursor.isBasmala
      ? findRecitedWordIndex(timings, state.positionMs)
      : undefined,
  );
  return { verseId, wordIndex };
}
