import { computeQibla, roundBearing } from '@companion/prayer/qibla-bearing';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationLabel, useUserLocation } from '../../../../services/location';
import { Button, Card, Column, Row, StarBadge, Text } from '../../../../ui';

export function QiblaCard(): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const { location } = useUserLocation({ mayPrompt: false });
  const getLocationLabel = useLocationLabel();
  const qibla = location && computeQibla(location);
  return (
    <Card>
      <Row>
        <StarBadge icon={Compass} size={56} isSolid />
        <Column gap="none" fills>
          <Text variant="heading">
            {qibla?.status === 'available'
              ? t('cards.qibla.bearing', { degrees: roundBearing(qibla.bearing) })
              : t('cards.qibla.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {location
              ? t('cards.qibla.origin', { place: getLocationLabel(location) })
              : t('cards.qibla.noLocation')}
          </Text>
        </Column>
      </Row>
      <Button label={t('cards.qibla.open')} onPress={() => router.push('/qibla')} />
    </Card>
  );
}
