export { ScrambleLevelScreen as default } from '../../../features/word-scramble';
