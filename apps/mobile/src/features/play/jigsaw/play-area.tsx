import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useBoardArea } from '../common';
import type { LandmarkId } from './landmarks';
import { PuzzleBoard } from './puzzle-board';
import { computeLayout } from './puzzle-layout';
import { TrayPiece } from './tray-piece';
import type { PuzzleController } from './use-puzzle';

interface PlayAreaProps {
  landmarkId: LandmarkId;
  controller: PuzzleController;
  isPreviewShown: boolean;
}

/** The board and the tray share one left-to-right coordinate system, so a drop needs no measuring. */
export function PlayArea({ landmarkId, controller, isPreviewShown }: PlayAreaProps): ReactNode {
  const { puzzle, selectPiece, placePiece, placeSelectedPiece } = controller;
  const { onLayout, ...area } = useBoardArea();
  const layout = computeLayout(area, puzzle.gridSize, puzzle.tray.length);
  const { boardSize, trayFrame } = layout;
  return (
    <View onLayout={onLayout} style={styles.area}>
      <View style={{ width: boardSize, height: trayFrame.top + trayFrame.height }}>
        <PuzzleBoard
          landmarkId={landmarkId}
          puzzle={puzzle}
          layout={layout}
          isPreviewShown={isPreviewShown}
          onPressCell={placeSelectedPiece}
        />
        <View style={[styles.tray, trayFrame]} />
        {puzzle.tray.map(
          (pieceIndex, slotIndex) =>
            pieceIndex !== undefined && (
              <TrayPiece
                key={pieceIndex}
                landmarkId={landmarkId}
                puzzle={puzzle}
                layout={layout}
                pieceIndex={pieceIndex}
                slotIndex={slotIndex}
                onSelect={selectPiece}
                onDrop={placePiece}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', direction: 'ltr' },
  tray: {
    position: 'absolute',
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
