import { useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveQuery } from '../../database/use-live-query';
import { Button, Notice, Row, Section } from '../../ui';
import { ImageThumbnail } from './image-thumbnail';
import { useGalleryRepository } from './use-gallery-repository';

const RECENT_IMAGE_COUNT = 3;

export function RecentImages(): ReactNode {
  const { t } = useTranslation('image-studio');
  const router = useRouter();
  const images = useLiveQuery(useGalleryRepository().queryImages(RECENT_IMAGE_COUNT));
  if (!images) return null;

  if (images.length === 0) {
    return (
      <Section title={t('gallery.title')}>
        <Notice icon={Images} title={t('gallery.emptyTitle')} message={t('gallery.emptyMessage')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('gallery.title')}
      action={
        <Button
          variant="plain"
          label={t('gallery.seeAll')}
          onPress={() => router.navigate('/image-studio/gallery')}
        />
      }
    >
      <Row gap="none">
        {images.map((image) => (
          <View key={image.id} style={{ width: `${100 / RECENT_IMAGE_COUNT}%` }}>
            <ImageThumbnail image={image} />
          </View>
        ))}
      </Row>
    </Section>
  );
}
