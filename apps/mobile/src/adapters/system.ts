import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { System } from '../ports/system';

export function createSystem(): System {
  return {
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
