export type { Game } from './collections';
export { GameResult } from './game-result';
export { shuffleItems } from './shuffle-items';
export { StatisticsRow } from './statistics-row';
export { useBestScore } from './use-best-score';
export { useBoardArea } from './use-board-area';
export { useElapsedSeconds } from './use-elapsed-seconds';
