import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { useLanguage } from '../../../i18n/language-context';
import { Button, Column, DiscardGuard, IconButton, Row, Screen } from '../../../ui';
import {
  StatisticsRow,
  useElapsedSeconds,
  useIsResultVisible,
  useSavedScore,
  useGameLabels,
} from '../common';
import type { GridSize } from './grid';
import type { Landmark } from './landmarks';
import { PlayArea } from './play-area';
import { getPuzzleLevel } from './puzzle-level';
import { computeScore, isPuzzleComplete } from './puzzle-reducer';
import { PuzzleResult } from './puzzle-result';
import { usePuzzle } from './use-puzzle';
import { useSolvedPuzzles } from './use-solved-puzzles';

interface PuzzleRoundProps {
  landmark: Landmark;
  gridSize: GridSize;
  onPlayAgain: () => void;
}

export function PuzzleRound({ landmark, gridSize, onPlayAgain }: PuzzleRoundProps): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const gameLabels = useGameLabels();
  const language = useLanguage();
  const controller = usePuzzle(gridSize);
  const { puzzle, rotateTray } = controller;
  const isComplete = isPuzzleComplete(puzzle);
  const elapsedSeconds = useElapsedSeconds(!isComplete);
  const score = computeScore(puzzle, elapsedSeconds);
  const level = getPuzzleLevel(landmark.id, gridSize);
  const savedScore = useSavedScore({ game: 'puzzle', level, score, isComplete });
  const isResultVisible = useIsResultVisible(isComplete);
  const [isPreviewShown, setIsPreviewShown] = useState(false);

  const { markSolved } = useSolvedPuzzles();
  const saveStar = useEffectEvent(() => markSolved(landmark.id, gridSize));
  useEffect(() => {
    if (isComplete) saveStar();
  }, [isComplete]);

  if (isResultVisible) {
    return (
      <PuzzleResult
        landmark={landmark}
        puzzle={puzzle}
        elapsedSeconds={elapsedSeconds}
        savedScore={savedScore}
        onPlayAgain={onPlayAgain}
      />
    );
  }

  const statistics = [
    { label: t('pieces'), value: `${puzzle.placedIndexes.length}/${gridSize ** 2}` },
    { label: gameLabels.time, value: formatDuration(elapsedSeconds) },
  ];
  const previewButton = (
    <IconButton
      icon={isPreviewShown ? EyeOff : Eye}
      label={isPreviewShown ? t('hidePreview') : t('showPreview')}
      onPress={() => setIsPreviewShown(!isPreviewShown)}
    />
  );
  return (
    <Screen title={landmark.name[language]} layout="fixed" headerAction={previewButton}>
      <PlayArea landmarkId={landmark.id} controller={controller} isPreviewShown={isPreviewShown} />
      <Row>
        <Column fills>
          <StatisticsRow statistics={statistics} />
        </Column>
        <Column fills>
          <Button
            variant="secondary"
            label={t('morePieces')}
            isDisabled={puzzle.queue.length === 0}
            onPress={rotateTray}
          />
        </Column>
      </Row>
      <DiscardGuard
        texts={t('discard', { returnObjects: true })}
        hasDraft={puzzle.placedIndexes.length > 0 && !isComplete}
      />
    </Screen>
  );
}
