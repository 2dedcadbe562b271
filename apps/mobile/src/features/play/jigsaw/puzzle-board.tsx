import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Touchable } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { getCellNumbers, listCellIndexes, PICTURE_VIEW_BOX } from './grid';
import type { LandmarkId } from './landmarks';
import { MoveFeedback } from './move-feedback';
import { LandmarkImage } from './pictures/landmark-picture';
import { getCellFrame, type PuzzleLayout } from './puzzle-layout';
import { isCorrectMove, isPuzzleComplete, type Puzzle } from './puzzle-reducer';

const PREVIEW_COVER_OPACITY = 0.55;

interface PuzzleBoardProps {
  landmarkId: LandmarkId;
  puzzle: Puzzle;
  layout: PuzzleLayout;
  isPreviewShown: boolean;
  onPressCell: (cellIndex: number) => void;
}

/** Draws the picture once and covers the empty cells, so a placed piece adds no drawing cost. */
export function PuzzleBoard({
  landmarkId,
  puzzle,
  layout,
  isPreviewShown,
  onPressCell,
}: PuzzleBoardProps): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const { theme } = useUnistyles();
  const { gridSize, piecePaths, placedIndexes, lastMove, mistakeCount } = puzzle;
  const emptyIndexes = listCellIndexes(gridSize).filter((index) => !placedIndexes.includes(index));
  const joinPaths = (indexes: number[]): string =>
    indexes.map((index) => piecePaths[index]).join('');

  return (
    <View style={styles.board}>
      <LandmarkImage landmarkId={landmarkId} />
      {!isPuzzleComplete(puzzle) && (
        <View aria-hidden style={styles.cover}>
          <Svg width="100%" height="100%" viewBox={PICTURE_VIEW_BOX}>
            <Path
              d={joinPaths(placedIndexes)}
              fill="none"
              stroke={ILLUSTRATION_COLORS.night}
              strokeOpacity={0.3}
              strokeWidth={0.7}
            />
            <Path
              testID="board-cover"
              d={joinPaths(emptyIndexes)}
              fill={theme.colors.hero}
              fillOpacity={isPreviewShown ? PREVIEW_COVER_OPACITY : 1}
              stroke={theme.colors.onHeroMuted}
              strokeOpacity={0.55}
              strokeWidth={0.8}
            />
          </Svg>
        </View>
      )}
      {emptyIndexes.map((cellIndex) => (
        <Touchable
          key={cellIndex}
          aria-label={t('cell', getCellNumbers(cellIndex, gridSize))}
          onPress={() => onPressCell(cellIndex)}
          style={{ position: 'absolute', ...getCellFrame(layout, cellIndex) }}
        />
      ))}
      {lastMove && (
        <MoveFeedback
          key={placedIndexes.length + mistakeCount}
          frame={getCellFrame(layout, lastMove.cellIndex)}
          isCorrect={isCorrectMove(lastMove)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  board: { borderRadius: theme.radius.sm, overflow: 'hidden' },
  cover: { position: 'absolute', width: '100%', height: '100%' },
}));
