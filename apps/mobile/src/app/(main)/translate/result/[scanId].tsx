export { SavedTranslationScreen as default } from '../../../../features/translate/saved-translation-screen';
