export { SavedTranslationScreen as default } from '../../../../features/translate';
