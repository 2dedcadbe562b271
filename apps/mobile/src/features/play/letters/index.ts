export { LETTERS } from './lessons';
