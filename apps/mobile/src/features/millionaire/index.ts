export { MillionaireScreen } from './millionaire-screen';
