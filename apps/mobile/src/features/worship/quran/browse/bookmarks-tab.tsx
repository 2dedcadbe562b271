import { parseQuranRef } from '@companion/scripture/source-ref';
import { getVerseId } from '@companion/scripture/verse-ids';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmarks, type Bookmark } from '../../../../services/bookmarks';
import { EmptyState, LoadingState } from '../../../../ui';
import { BookmarkNote } from '../bookmark-note';
import { BrowseList } from './browse-list';
import { VerseCard, VersePreview } from './verse-card';

function BookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const range = parseQuranRef(bookmark.targetId);
  if (!range) return null;
  const verseId = getVerseId({ surahNumber: range.surahNumber, verseNumber: range.firstVerse });
  return (
    <VerseCard verseId={verseId}>
      <VersePreview verseId={verseId} />
      {bookmark.note !== undefined && <BookmarkNote note={bookmark.note} />}
    </VerseCard>
  );
}

export function BookmarksTab(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const bookmarks = useBookmarks('verse');
  if (!bookmarks) return <LoadingState />;
  return (
    <BrowseList
      data={bookmarks}
      keyExtractor={({ targetId }) => targetId}
      renderItem={({ item }) => <BookmarkCard bookmark={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={BookmarkIcon}
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
        />
      }
    />
  );
}
