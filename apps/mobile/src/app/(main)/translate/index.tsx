export { TranslateScreen as default } from '../../../features/translate/translate-screen';
