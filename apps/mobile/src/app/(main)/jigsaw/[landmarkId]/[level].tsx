export { PuzzleScreen as default } from '../../../../features/jigsaw';
