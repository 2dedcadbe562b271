import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { GameResult, type SavedScore, useGameLabels } from '../common';
import { GRID_SIZES } from './grid';
import { LandmarkCard } from './landmark-card';
import type { Landmark } from './landmarks';
import type { Puzzle } from './puzzle-reducer';
import { useSolvedPuzzles } from './use-solved-puzzles';

interface PuzzleResultProps {
  landmark: Landmark;
  puzzle: Puzzle;
  elapsedSeconds: number;
  savedScore: SavedScore;
  onPlayAgain: () => void;
}

export function PuzzleResult({
  landmark,
  puzzle,
  elapsedSeconds,
  savedScore,
  onPlayAgain,
}: PuzzleResultProps): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const gameLabels = useGameLabels();
  const router = useRouter();
  const { getSolvedSizes } = useSolvedPuzzles();

  return (
    <GameResult
      savedScore={savedScore}
      screenTitle={t('title')}
      headline={t('complete')}
      statistics={[
        { label: t('stars'), value: `${getSolvedSizes(landmark.id).length}/${GRID_SIZES.length}` },
        { label: gameLabels.time, value: formatDuration(elapsedSeconds) },
        { label: t('mistakes'), value: String(puzzle.mistakeCount) },
      ]}
      isBestPerLevel
      onPlayAgain={onPlayAgain}
      secondaryAction={{ label: t('chooseAnother'), onPress: () => router.dismissTo('/jigsaw') }}
    >
      <LandmarkCard landmark={landmark} />
    </GameResult>
  );
}
