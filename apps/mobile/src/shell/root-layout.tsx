import { DefaultTheme, LocaleProvider, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { PendingRestorePrompt } from '../features/settings/backup';
import { useDirection } from '../i18n/language-context';
import { ConsentProvider } from '../services/consent';
import { onboardedSetting, useSettingValue } from '../services/preferences';
import { GemLifecycle } from './gem-lifecycle';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useUnistyles().theme;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export function RootLayout(): ReactNode {
  const isOnboarded = useSettingValue(onboardedSetting);
  return (
    <LocaleProvider direction={useDirection()}>
      <ThemeProvider value={useNavigationTheme()}>
        <ConsentProvider>
          <GemLifecycle>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isOnboarded}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={!isOnboarded}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
            <PendingRestorePrompt />
          </GemLifecycle>
        </ConsentProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}
