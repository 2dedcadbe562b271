import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/format-duration';
import { useLanguage } from '../../i18n/language-context';
import { Button, Column, DiscardGuard, IconButton, Row, Screen } from '../../ui';
import { StatisticsRow, useElapsedSeconds, useIsResultVisible } from '../games';
import type { GridSize } from './grid';
import type { Landmark } from './landmarks';
import { PlayArea } from './play-area';
import { isPuzzleComplete } from './puzzle-reducer';
import { PuzzleResult } from './puzzle-result';
import { usePuzzle } from './use-puzzle';

interface PuzzleRoundProps {
  landmark: Landmark;
  gridSize: GridSize;
  onPlayAgain: () => void;
}

export function PuzzleRound({ landmark, gridSize, onPlayAgain }: PuzzleRoundProps): ReactNode {
  const { t } = useTranslation('jigsaw');
  const language = useLanguage();
  const controller = usePuzzle(gridSize);
  const { puzzle, rotateTray } = controller;
  const elapsedSeconds = useElapsedSeconds(!isPuzzleComplete(puzzle));
  const isResultVisible = useIsResultVisible(isPuzzleComplete(puzzle));
  const [isPreviewShown, setIsPreviewShown] = useState(false);

  if (isResultVisible) {
    return (
      <PuzzleResult
        landmark={landmark}
        puzzle={puzzle}
        elapsedSeconds={elapsedSeconds}
        onPlayAgain={onPlayAgain}
      />
    );
  }

  const statistics = [
    { label: t('pieces'), value: `${puzzle.placedIndexes.length}/${gridSize ** 2}` },
    { label: t('games:time'), value: formatDuration(elapsedSeconds) },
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
            icon={RefreshCw}
            label={t('morePieces')}
            isDisabled={puzzle.queue.length === 0}
            onPress={rotateTray}
          />
        </Column>
      </Row>
      <DiscardGuard namespace="jigsaw" hasDraft={puzzle.placedIndexes.length > 0} />
    </Screen>
  );
}
