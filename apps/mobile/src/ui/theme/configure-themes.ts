import { StyleSheet } from 'react-native-unistyles';
import { themes, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
    sand: Theme;
    emerald: Theme;
  }
}

// Must run before any module calls StyleSheet.create.
StyleSheet.configure({ themes, settings: { initialTheme: 'light' } });
