import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/format-duration';
import { Button } from '../../ui';
import { GameResult } from '../games';
import { GRID_SIZES } from './grid';
import { LandmarkCard } from './landmark-card';
import type { Landmark } from './landmarks';
import { computeScore, type Puzzle } from './puzzle-reducer';
import { useSolvedPuzzles } from './use-solved-puzzles';

interface PuzzleResultProps {
  landmark: Landmark;
  puzzle: Puzzle;
  elapsedSeconds: number;
  onPlayAgain: () => void;
}

/** Mounting it saves the score and the star. */
export function PuzzleResult({
  landmark,
  puzzle,
  elapsedSeconds,
  onPlayAgain,
}: PuzzleResultProps): ReactNode {
  const { t } = useTranslation('jigsaw');
  const router = useRouter();
  const { getSolvedSizes, markSolved } = useSolvedPuzzles();
  const saveStar = useEffectEvent(() => markSolved(landmark.id, puzzle.gridSize));
  useEffect(() => saveStar(), []);

  return (
    <GameResult
      game="puzzle"
      level={puzzle.gridSize}
      score={computeScore(puzzle, elapsedSeconds)}
      screenTitle={t('title')}
      headline={t('complete')}
      statistics={[
        { label: t('stars'), value: `${getSolvedSizes(landmark.id).length}/${GRID_SIZES.length}` },
        { label: t('games:time'), value: formatDuration(elapsedSeconds) },
        { label: t('mistakes'), value: String(puzzle.mistakeCount) },
      ]}
      isBestPerLevel
      onPlayAgain={onPlayAgain}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('chooseAnother')}
          onPress={() => router.dismissTo('/jigsaw')}
        />
      }
    >
      <LandmarkCard landmark={landmark} />
    </GameResult>
  );
}
