import BookOpen from 'lucide-react-native/icons/book-open';
import Crop from 'lucide-react-native/icons/crop';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../ports/photos';
import { Card, Column, Row, Screen, StarBadge, Text } from '../../../ui';
import { PageArtwork, PhotoPicker } from '../history';

const TIPS = [
  { tip: 'light', icon: Sun },
  { tip: 'crop', icon: Crop },
  { tip: 'verses', icon: BookOpen },
] as const;

export function CaptureStep({
  onPhotoSelected,
}: {
  onPhotoSelected: (photo: Photo) => void;
}): ReactNode {
  const { t } = useTranslation('scan/translate');
  return (
    <Screen title={t('title')}>
      <Card isPadded={false}>
        <PageArtwork />
      </Card>
      <Text role="heading" variant="title">
        {t('capture.heading')}
      </Text>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        {TIPS.map(({ tip, icon }) => (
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
