import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useDependencies } from '../../ports/dependencies';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  LoadingState,
  Notice,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useFailureToast,
} from '../../ui';
import type { SavedLocation } from './saved-location';
import { useLocationLabel } from './use-location-label';
import { useUserLocation } from './use-user-location';

interface LocationGateProps {
  children: (location: SavedLocation) => ReactNode;
}

function openCitySearch(): void {
  router.push('/location');
}

/** Obtains a location, by prompt or city search, and then renders `children` below its name. */
export function LocationGate({ children }: LocationGateProps): ReactNode {
  const { t } = useTranslation(['location', 'common']);
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const getLocationLabel = useLocationLabel();
  const { location, failure, retry } = useUserLocation({ mayPrompt: true });

  if (location) {
    return (
      <>
        <Touchable
          accessibilityHint={t('change')}
          onPress={openCitySearch}
          style={styles.locationButton}
        >
          <Icon icon={MapPin} size={18} color="primary" />
          <Text variant="label" color="primary">
            {getLocationLabel(location)}
          </Text>
          <Icon icon={ChevronDown} size={16} color="primary" />
        </Touchable>
        {failure && (
          <Notice
            tone="warning"
            icon={MapPinOff}
            title={t(`${failure}.title`)}
            message={t('stale')}
          />
        )}
        {children(location)}
      </>
    );
  }

  if (!failure) {
    return (
      <>
        <LoadingState message={t('locating')} />
        <Button variant="secondary" icon={Search} label={t('title')} onPress={openCitySearch} />
      </>
    );
  }

  return (
    <EmptyState icon={MapPinOff} title={t(`${failure}.title`)} message={t(`${failure}.message`)}>
      <Column gap="sm">
        <Button icon={Search} label={t('title')} onPress={openCitySearch} />
        {failure === 'denied' ? (
          <Button
            variant="plain"
            label={t('common:openSettings')}
            onPress={() => void system.openSettings().catch(showFailure)}
          />
        ) : (
          <Button variant="plain" label={t('common:retry')} onPress={retry} />
        )}
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create((theme) => ({
  locationButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: 6,
    marginTop: -theme.spacing.md,
    marginBottom: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
  },
}));
