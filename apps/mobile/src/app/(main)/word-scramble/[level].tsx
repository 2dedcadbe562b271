export { ScrambleRoundScreen as default } from '../../../features/play/word-scramble/round-screen';
