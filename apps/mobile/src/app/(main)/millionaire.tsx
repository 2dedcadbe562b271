export { MillionaireScreen as default } from '../../features/play/millionaire/millionaire-screen';
