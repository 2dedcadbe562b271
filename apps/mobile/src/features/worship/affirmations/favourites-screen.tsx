import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, LoadingState, Screen, spacing } from '../../../ui';
import { AffirmationCard } from './affirmation-card';
import { findAffirmation } from './affirmation-content';
import { useFavourites } from './use-favourites';

function FavouriteList(): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  const { favouriteIds } = useFavourites();
  if (!favouriteIds) return <LoadingState />;

  const affirmations = favouriteIds.flatMap((id) => findAffirmation(id) ?? []);
  if (affirmations.length === 0) {
    return (
      <EmptyState
        icon={Heart}
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={affirmations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: spacing.md }}>
          <AffirmationCard title={t(`emotions.${item.emotion}`)} affirmation={item} />
        </View>
      )}
      contentContainerStyle={{ padding: spacing.lg }}
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  return (
    <Screen title={t('favourites.title')} layout="bare">
      <FavouriteList />
    </Screen>
  );
}
