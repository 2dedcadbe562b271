export { ScrambleLevelScreen as default } from '../../../features/play/word-scramble/level-screen';
