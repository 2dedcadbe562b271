import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/format-duration';
import { useLanguage } from '../../i18n/language-context';
import { Button, Column, DiscardGuard, IconButton, Row, Screen, Text } from '../../ui';
import { GameResult, StatisticsRow, useElapsedSeconds } from '../games';
import type { GridSize } from './grid';
import { LandmarkCard } from './landmark-card';
import type { Landmark } from './landmarks';
import { PlayArea } from './play-area';
import { computeScore, isPuzzleComplete } from './puzzle-reducer';
import { useCompletion } from './use-completion';
import { usePuzzle } from './use-puzzle';

interface PuzzleRoundProps {
  landmark: Landmark;
  gridSize: GridSize;
  onPlayAgain: () => void;
}

export function PuzzleRound({ landmark, gridSize, onPlayAgain }: PuzzleRoundProps): ReactNode {
  const { t } = useTranslation('jigsaw');
  const language = useLanguage();
  const router = useRouter();
  const controller = usePuzzle(gridSize);
  const { puzzle, rotateTray } = controller;
  const elapsedSeconds = useElapsedSeconds(!isPuzzleComplete(puzzle));
  const { isResultShown } = useCompletion(landmark.id, puzzle);
  const [isPreviewShown, setIsPreviewShown] = useState(false);

  const pieces = { label: t('pieces'), value: `${puzzle.placedIndexes.length}/${gridSize ** 2}` };
  const time = { label: t('time'), value: formatDuration(elapsedSeconds) };
  const mistakes = { label: t('mistakes'), value: String(puzzle.mistakeCount) };

  if (isResultShown) {
    return (
      <GameResult
        game="puzzle"
        level={gridSize}
        score={computeScore(puzzle, elapsedSeconds)}
        screenTitle={t('title')}
        headline={t('complete')}
        statistics={[pieces, time, mistakes]}
        isBestPerLevel
        onPlayAgain={onPlayAgain}
        secondaryAction={
          <Button
            variant="plain"
            label={t('chooseAnother')}
            onPress={() => router.dismissTo('/jigsaw')}
          />
        }
      >
        <LandmarkCard landmark={landmark}>
          <Text>{landmark.fact[language]}</Text>
        </LandmarkCard>
      </GameResult>
    );
  }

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
          <StatisticsRow statistics={[pieces, time]} />
        </Column>
        <Column fills>
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('morePieces')}
            isDisabled={puzzle.queue.length === 0}
            onPress={rotateTray}
          />
        </Column>
      </Row>
      <DiscardGuard hasDraft={puzzle.placedIndexes.length > 0} />
    </Screen>
  );
}
