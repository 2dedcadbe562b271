import { findSurah, type Surah } from '@companion/scripture/surahs';
import { getVerseId } from '@companion/scripture/verse-ids';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingState } from '../../../../ui';
import { usePagination } from '../use-editions';
import { useReadingPositions } from '../use-reading-positions';
import { Reader } from './reader';
import { selectStartVerse } from './select-start-verse';

/** Returns undefined unless `parameter` is the number of a verse of `surah`. */
function findVerseId(surah: Surah, parameter: unknown): number | undefined {
  const verseNumber = Number(parameter);
  const isValid =
    Number.isInteger(verseNumber) && verseNumber >= 1 && verseNumber <= surah.verseCount;
  return isValid ? getVerseId({ surahNumber: surah.number, verseNumber }) : undefined;
}

/** `?verse=` looks a verse up, `?from=` reads from one, and without either the surah resumes. */
export function ReaderScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { verseIds, savePosition } = useReadingPositions();
  const pagination = usePagination();
  const surah = findSurah(Number(params.surah));
  if (!surah) return <Redirect href="/quran" />;

  const linkedVerseId = findVerseId(surah, params.verse);
  if (linkedVerseId)
    return <Reader key={linkedVerseId} purpose="lookup" initialVerseId={linkedVerseId} />;
  if (!verseIds) return <LoadingState />;

  return (
    <Reader
      key={[surah.number, params.from].join()}
      purpose="reading"
      initialVerseId={
        findVerseId(surah, params.from) ?? selectStartVerse(surah, verseIds, pagination)
      }
      onSavePosition={savePosition}
    />
  );
}
