export { LandmarksScreen } from './landmarks-screen';
export { PuzzleScreen } from './puzzle-screen';
export { SetupScreen } from './setup-screen';
