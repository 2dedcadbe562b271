import { searchSurahs } from '@companion/scripture/search-surahs';
import type { SearchIndex } from '@companion/scripture/search-verses';
import { getVerseId } from '@companion/scripture/verse-ids';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder, useContents } from '../../../../services/content';
import { Column, EmptyState, spacing, LiveText } from '../../../../ui';
import { BrowseList } from '../browse/browse-list';
import { PartRow } from '../browse/part-row';
import { SurahRow } from '../browse/surah-row';
import { VerseCard, VersePreview } from '../browse/verse-card';
import { usePagination, useTranslationLanguages } from '../use-editions';
import { findParts } from './find-parts';
import { findVerses, selectIndexNames } from './find-verses';
import { VerseResultRow } from './verse-result-row';

/** More would push the verses out of view while the user is still typing a word. */
const MAX_SURAH_COUNT = 6;

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const languages = useTranslationLanguages();
  const { surahs, verseNumber } = useMemo(() => searchSurahs(query), [query]);
  const parts = findParts(query, usePagination());
  const indexNames = useMemo(() => selectIndexNames(query, languages), [query, languages]);
  const indexes = useContents<SearchIndex[]>(indexNames.map((name) => `quran_search/${name}`));
  const results = useMemo(
    () => findVerses(query, indexNames, indexes.value ?? []),
    [query, indexNames, indexes],
  );

  const header = (
    <>
      {surahs.slice(0, MAX_SURAH_COUNT).map((surah) => {
        if (verseNumber === undefined) return <SurahRow key={surah.number} surah={surah} />;
        const verseId = getVerseId({ surahNumber: surah.number, verseNumber });
        return (
          <VerseCard key={verseId} verseId={verseId}>
            <VersePreview verseId={verseId} />
          </VerseCard>
        );
      })}
      {parts.map((part) => (
        <PartRow key={part.unit} {...part} />
      ))}
      {indexes.status !== 'ready' && <ContentPlaceholder state={indexes} />}
      {results.length > 0 && (
        <Column style={{ marginBottom: spacing.sm }}>
          <LiveText variant="caption" color="textMuted">
            {t('verseCount', { count: results.length })}
          </LiveText>
        </Column>
      )}
      {indexes.status === 'ready' && surahs.length + parts.length + results.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      )}
    </>
  );
  return (
    <BrowseList
      key={query}
      data={results}
      keyExtractor={({ verseId }) => String(verseId)}
      renderItem={({ item }) => <VerseResultRow result={item} />}
      ListHeaderComponent={header}
    />
  );
});
