import { useTranslation } from 'react-i18next';
import type { SavedLocation } from './saved-location';

export function useLocationLabel(): (location: SavedLocation) => string {
  const { t } = useTranslation('location');
  return ({ source, cityName }) => {
    if (cityName === undefined) return t('current');
    return source === 'city' ? cityName : t('near', { city: cityName });
  };
}
