import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';
import { LanguageProvider } from '../i18n/language-context';
import { getDirection, selectLanguage, type Direction } from '../i18n/languages';
import { useDependencies } from '../ports/dependencies';
import { languageSetting, useSettingValue, useThemeName } from '../services/preferences';
import { themes } from '../ui/theme/themes';
import { ToastProvider } from '../ui/toast';

/** Applies the theme, language and direction: the user's when chosen, otherwise the system's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useDependencies();
  const language = useSettingValue(languageSetting) ?? selectLanguage(system.getLanguageCodes());
  const themeName = useThemeName();

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(themes[themeName].colors.background);
  }, [themeName]);

  return (
    <LanguageProvider language={language}>
      <StatusBar style={themes[themeName].isDark ? 'light' : 'dark'} />
      <View style={styles.root(getDirection(language))}>
        <ToastProvider>{children}</ToastProvider>
      </View>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create((theme) => ({
  root: (direction: Direction) => ({
    flex: 1,
    direction,
    backgroundColor: theme.colors.background,
  }),
}));
