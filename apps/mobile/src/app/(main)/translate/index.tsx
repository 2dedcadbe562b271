export { TranslateScreen as default } from '../../../features/scan/translate/translate-screen';
