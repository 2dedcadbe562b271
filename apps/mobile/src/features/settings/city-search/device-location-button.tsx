import { useNavigation } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { readPosition, type LocationFailure } from '../../../services/location/read-position';
import {
  createLocationFromPosition,
  type SavedLocation,
} from '../../../services/location/saved-location';
import { Button, Notice, useFailureToast } from '../../../ui';

interface DeviceLocationButtonProps {
  /** Not called when the device has no position, so that the saved city stays. */
  onLocate: (location: SavedLocation) => void;
}

export function DeviceLocationButton({ onLocate }: DeviceLocationButtonProps): ReactNode {
  const { t } = useTranslation(['settings/city-search', 'common']);
  const { location: deviceLocation, system } = useDependencies();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');

  async function locateDevice(): Promise<void> {
    setStatus('locating');
    const result = await readPosition(deviceLocation, { shouldPrompt: true });
    if (typeof result === 'string') setStatus(result);
    // The user may have chosen a city or left while the receiver was searching.
    else if (navigation.isFocused()) onLocate(createLocationFromPosition(result, null));
  }

  return (
    <>
      {status === 'noFix' && <Notice tone="warning" icon={MapPinOff} message={t('noFix')} />}
      {status === 'denied' && (
        <Notice tone="warning" icon={MapPinOff} message={t('denied')}>
          <Button
            variant="plain"
            label={t('common:openSettings')}
            onPress={() => void system.openSettings().catch(showFailure)}
          />
        </Notice>
      )}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('useDevice')}
        isLoading={status === 'locating'}
        onPress={() => void locateDevice()}
      />
    </>
  );
}
