import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { System } from '../ports/system';

export function createSystem(): System {
  return {
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    getRegionCode: () => getLocales()[0].regionCode ?? undefined,
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
