import { Stack, useRouter } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingState, Screen } from '../../../../ui';
import { CityMap } from './city-map';
import { MosqueSheet } from './mosque-sheet';
import { useCity, type City } from './use-city';

function CityFooter({ city }: { city: City }): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const router = useRouter();

  if (city.isMoving) {
    return <Button variant="secondary" label={t('common:cancel')} onPress={city.clearSelection} />;
  }
  return (
    <Button
      icon={Hammer}
      label={t('city.build')}
      onPress={() => router.navigate('/mosques/workshop')}
    />
  );
}

export function CityScreen(): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const city = useCity();
  return (
    <Screen title={t('city.title')} layout="bare" footer={city && <CityFooter city={city} />}>
      {/* On iOS a pan from left to right would otherwise swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {city ? <CityMap city={city} /> : <LoadingState />}
      {city?.selectedMosque && !city.isMoving && (
        <MosqueSheet
          mosque={city.selectedMosque}
          isCityFull={city.freePlots.length === 0}
          onMove={city.startMove}
          onClose={city.clearSelection}
        />
      )}
    </Screen>
  );
}
