export { languageSetting, onboardedSetting, schoolSetting, themeSetting } from './app-settings';
export { LanguagePicker } from './language-picker';
export { SchoolPicker } from './school-picker';
export { defineSetting, readSetting, saveSetting } from './setting';
export { SettingsProvider, useSetting, useSettingValue } from './settings-context';
export { useOrderedSchools } from './use-ordered-schools';
export { useThemeName } from './use-theme-name';
