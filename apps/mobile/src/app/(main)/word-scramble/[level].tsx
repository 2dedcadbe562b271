export { ScrambleRoundScreen as default } from '../../../features/word-scramble';
