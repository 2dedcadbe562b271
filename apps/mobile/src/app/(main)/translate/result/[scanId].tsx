export { SavedTranslationScreen as default } from '../../../../features/scan/translate/saved-translation-screen';
