import { useColorScheme } from 'react-native';
import type { ThemeName } from '../../ui/theme/themes';
import { themeSetting } from './app-settings';
import { useSettingValue } from './settings-context';

export function useThemeName(): ThemeName {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useSettingValue(themeSetting) ?? systemThemeName;
}
