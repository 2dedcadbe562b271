import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabase } from '../../../database/database-context';
import { useLanguage } from '../../../i18n/language-context';
import { formatCityArea, preloadCities, type City } from '../../../services/location/cities';
import { locationSetting } from '../../../services/location/location-setting';
import {
  createLocationFromCity,
  type SavedLocation,
} from '../../../services/location/saved-location';
import { searchCities } from '../../../services/location/search-cities';
import { saveSetting } from '../../../services/preferences';
import {
  Divider,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
  Text,
  useFailureToast,
} from '../../../ui';
import { DeviceLocationButton } from './device-location-button';

const MAX_QUERY_LENGTH = 100;

/** The coordinates distinguish cities of one country that share a name. */
function CityRow({ city, onPress }: { city: City; onPress: () => void }): ReactNode {
  const area = formatCityArea(city, useLanguage());
  return (
    <ListRow
      aria-label={area ? `${city.name}, ${area}` : city.name}
      icon={MapPin}
      title={city.name}
      titleLanguage="en"
      subtitle={area || undefined}
      onPress={onPress}
      trailing={
        <Text variant="micro" weight="regular" color="textMuted" language="en">
          {`${city.latitude.toFixed(1)}°, ${city.longitude.toFixed(1)}°`}
        </Text>
      }
    />
  );
}

export function CitySearchScreen(): ReactNode {
  const { t } = useTranslation('settings/city-search');
  const database = useDatabase();
  const showFailure = useFailureToast();
  const [query, setQuery] = useState('');

  useEffect(preloadCities, []);

  function selectLocation(location: SavedLocation): void {
    saveSetting(database, locationSetting, location).then(() => router.back(), showFailure);
  }

  const emptyState =
    query.trim() === '' ? (
      <EmptyState icon={MapPin} title={t('intro.title')} message={t('intro.message')}>
        <Text variant="micro" weight="regular" color="textMuted" isCentered>
          {t('credit')}
        </Text>
      </EmptyState>
    ) : (
      <EmptyState icon={SearchX} title={t('noResults.title')} message={t('noResults.message')} />
    );

  return (
    <Screen
      title={t('title')}
      layout="bare"
      footer={<DeviceLocationButton onLocate={selectLocation} />}
    >
      <View style={styles.searchField}>
        <SearchField
          label={t('searchLabel')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      </View>
      <FlashList
        data={searchCities(query)}
        renderItem={({ item }) => (
          <CityRow city={item} onPress={() => selectLocation(createLocationFromCity(item))} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  searchField: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
}));
