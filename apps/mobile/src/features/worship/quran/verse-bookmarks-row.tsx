import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmarks } from '../../../services/bookmarks';
import { ListRow } from '../../../ui';

export function VerseBookmarksRow(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const count = useBookmarks('verse')?.length ?? 0;
  return (
    <ListRow
      icon={Bookmark}
      title={t('bookmarks.title')}
      subtitle={count > 0 ? t('verseCount', { count }) : undefined}
      onPress={() => router.push('/quran?tab=bookmarks')}
    />
  );
}
