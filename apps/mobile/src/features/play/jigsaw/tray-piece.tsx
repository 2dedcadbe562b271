import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '../../../ui';
import { getCellNumbers } from './grid';
import type { LandmarkId } from './landmarks';
import { PieceImage } from './piece-image';
import { PIECE_EXTENT } from './piece-paths';
import { centerSquare, getSlotFrame, type PuzzleLayout } from './puzzle-layout';
import type { PieceMove, Puzzle } from './puzzle-reducer';
import { usePieceDrag } from './use-piece-drag';

interface TrayPieceProps {
  landmarkId: LandmarkId;
  puzzle: Puzzle;
  layout: PuzzleLayout;
  pieceIndex: number;
  slotIndex: number;
  onSelect: (pieceIndex: number) => void;
  onDrop: (move: PieceMove) => void;
}

/** The image is a sibling of the touch target, so raising it never reorders the view that holds the gesture. */
export function TrayPiece({
  landmarkId,
  puzzle,
  layout,
  pieceIndex,
  slotIndex,
  onSelect,
  onDrop,
}: TrayPieceProps): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const slotFrame = getSlotFrame(layout, slotIndex);
  const imageFrame = centerSquare(slotFrame, layout.cellSize * PIECE_EXTENT);
  const { gesture, animatedStyle } = usePieceDrag({ pieceIndex, slotFrame, layout, onDrop });
  const isSelected = puzzle.selectedIndex === pieceIndex;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ position: 'absolute', ...slotFrame }}>
          <Touchable
            aria-label={t('piece', getCellNumbers(pieceIndex, puzzle.gridSize))}
            aria-selected={isSelected}
            accessibilityHint={t('pieceHint')}
            onPress={() => onSelect(pieceIndex)}
            style={styles.slot(isSelected)}
          />
        </View>
      </GestureDetector>
      <Animated.View
        aria-hidden
        testID={`piece-image-${pieceIndex}`}
        style={[{ position: 'absolute', pointerEvents: 'none', ...imageFrame }, animatedStyle]}
      >
        <PieceImage landmarkId={landmarkId} puzzle={puzzle} pieceIndex={pieceIndex} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  slot: (isSelected: boolean) => ({
    flex: 1,
    borderRadius: theme.radius.lg,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.primary : 'transparent',
    backgroundColor: isSelected ? theme.colors.primarySoft : 'transparent',
  }),
}));
