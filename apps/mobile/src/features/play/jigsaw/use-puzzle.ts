import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';
import { useToast } from '../../../ui';
import type { GridSize } from './grid';
import { getSlotCount } from './puzzle-layout';
import {
  createPuzzle,
  isCorrectMove,
  reducePuzzle,
  type PieceMove,
  type Puzzle,
} from './puzzle-reducer';

export interface PuzzleController {
  puzzle: Puzzle;
  selectPiece: (pieceIndex: number) => void;
  placePiece: (move: PieceMove) => void;
  placeSelectedPiece: (cellIndex: number) => void;
  rotateTray: () => void;
}

/** Holds one round and reports each move by haptics and to the screen reader. */
export function usePuzzle(gridSize: GridSize): PuzzleController {
  const { t } = useTranslation('play/jigsaw');
  const { haptics, randomSource } = useDependencies();
  const showToast = useToast();
  const slotCount = getSlotCount(useWindowDimensions().height);
  const [puzzle, dispatch] = useReducer(reducePuzzle, undefined, () =>
    createPuzzle(gridSize, slotCount, randomSource),
  );

  function selectPiece(pieceIndex: number): void {
    haptics.playEffect('selection');
    dispatch({ type: 'selectPiece', pieceIndex });
  }

  function placePiece(move: PieceMove): void {
    const isCorrect = isCorrectMove(move);
    haptics.playEffect(isCorrect ? 'impact' : 'error');
    AccessibilityInfo.announceForAccessibility(isCorrect ? t('correctMove') : t('wrongMove'));
    dispatch({ type: 'placePiece', move });
  }

  function placeSelectedPiece(cellIndex: number): void {
    if (puzzle.selectedIndex === undefined) showToast(t('selectPieceFirst'));
    else placePiece({ pieceIndex: puzzle.selectedIndex, cellIndex });
  }

  function rotateTray(): void {
    haptics.playEffect('selection');
    dispatch({ type: 'rotateTray' });
  }

  return { puzzle, selectPiece, placePiece, placeSelectedPiece, rotateTray };
}
