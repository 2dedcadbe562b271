import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../database/use-live-query';
import { Button, EmptyState, LoadingState, Screen, spacing } from '../../ui';
import { ImageThumbnail } from './image-thumbnail';
import { useGalleryRepository } from './use-gallery-repository';

function Gallery(): ReactNode {
  const { t } = useTranslation('image-studio');
  const router = useRouter();
  const images = useLiveQuery(useGalleryRepository().queryImages());

  if (!images) return <LoadingState />;
  if (images.length === 0) {
    return (
      <EmptyState icon={Images} title={t('gallery.emptyTitle')} message={t('gallery.emptyMessage')}>
        <Button label={t('gallery.create')} onPress={() => router.dismissTo('/image-studio')} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={images}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ImageThumbnail image={item} />}
      contentContainerStyle={{ padding: spacing.md }}
    />
  );
}

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation('image-studio');
  return (
    <Screen title={t('gallery.title')} layout="bare">
      <Gallery />
    </Screen>
  );
}
