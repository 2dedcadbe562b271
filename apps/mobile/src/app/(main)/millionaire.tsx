export { MillionaireScreen as default } from '../../features/millionaire';
