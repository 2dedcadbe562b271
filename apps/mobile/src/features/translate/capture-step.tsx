import BookOpen from 'lucide-react-native/icons/book-open';
import Crop from 'lucide-react-native/icons/crop';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../ports/photos';
import { Card, Column, Row, Screen, StarBadge, Text } from '../../ui';
import { PageArtwork, PhotoPicker } from '../scans';

const TIP_ICONS = { light: Sun, crop: Crop, verses: BookOpen };

export function CaptureStep({
  onPhotoSelected,
}: {
  onPhotoSelected: (photo: Photo) => void;
}): ReactNode {
  const { t } = useTranslation('translate');
  return (
    <Screen title={t('title')}>
      <Card isPadded={false}>
        <PageArtwork />
      </Card>
      <Text role="heading" variant="title">
        {t('capture.heading')}
      </Text>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <Row key={tip}>
            <StarBadge icon={icon} />
            <Text>{t(`capture.tips.${tip}`)}</Text>
          </Row>
        ))}
      </Column>
      <PhotoPicker onPhotoSelected={onPhotoSelected} />
    </Screen>
  );
}
