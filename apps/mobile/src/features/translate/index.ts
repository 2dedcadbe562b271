export { SavedTranslationScreen } from './saved-translation-screen';
export { TranslateScreen } from './translate-screen';
