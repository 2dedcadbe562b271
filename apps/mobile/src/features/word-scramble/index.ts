export { ScrambleLevelScreen } from './level-screen';
export { ScrambleRoundScreen } from './round-screen';
