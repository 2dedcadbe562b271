import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { System } from '../ports/system';

export function createSystem(): System {
  return {
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
