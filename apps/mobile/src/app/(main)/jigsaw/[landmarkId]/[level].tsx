export { PuzzleScreen as default } from '../../../../features/play/jigsaw/puzzle-screen';
