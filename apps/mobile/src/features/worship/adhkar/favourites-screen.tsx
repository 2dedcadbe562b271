import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmarks } from '../../../services/bookmarks';
import { Button, EmptyState, Screen } from '../../../ui';
import { EntryList } from './entry-list';
import { PlaceholderScreen } from './placeholder-screen';
import { useEntries } from './use-occasions';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const bookmarks = useBookmarks('supplication');
  const allEntries = useEntries();
  if (allEntries.status !== 'ready' || !bookmarks) return <PlaceholderScreen state={allEntries} />;

  const entries = bookmarks.flatMap(
    ({ targetId }) => allEntries.value.find(({ id }) => id === targetId) ?? [],
  );
  if (entries.length > 0) {
    return (
      <Screen title={t('favourites.title')} layout="bare">
        <EntryList entries={entries} />
      </Screen>
    );
  }
  return (
    <Screen title={t('favourites.title')}>
      <EmptyState
        icon={Heart}
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
      >
        <Button label={t('favourites.browse')} onPress={() => router.dismissTo('/adhkar')} />
      </EmptyState>
    </Screen>
  );
}
