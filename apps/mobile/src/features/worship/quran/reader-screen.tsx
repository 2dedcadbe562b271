import { findSurah } from '@companion/scripture/surahs';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SurahReader } from './surah-reader';
import { parseVerseNumber } from './verses';

export function ReaderScreen(): ReactNode {
  const params = useLocalSearchParams();
  const surah = findSurah(Number(params.surah));
  if (!surah) return <Redirect href="/quran" />;

  const linkedVerse =
    typeof params.verse === 'string' ? parseVerseNumber(params.verse, surah) : undefined;
  return (
    <SurahReader key={`${surah.number}:${linkedVerse}`} surah={surah} linkedVerse={linkedVerse} />
  );
}
