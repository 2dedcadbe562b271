export { TranslateScreen as default } from '../../../features/translate';
