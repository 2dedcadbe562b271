import { memo, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useBoardArea } from '../../common';
import { layoutPieces } from '../layout-pieces';
import { findMergedCell, mergeCells } from '../merge-cells';
import { COLUMN_COUNT, ROW_COUNT, type MosqueGrid } from '../mosque-grid';
import { CanvasBackdrop } from './canvas-backdrop';
import { CellButton } from './cell-button';
import type { EditorAction } from './editor-reducer';
import { PieceView } from './piece-view';
import { useStrokeGesture } from './use-stroke-gesture';

const MIN_GROUND_HEIGHT = 10;

/** The ground's share of the height that the grid leaves free. */
const GROUND_RATIO = 0.4;

/** A whole number, so that no seam shows between pieces. The keyboard can reduce `height` to 0. */
function computeCellSize(width: number, height: number): number {
  const fittingSize = Math.min(width / COLUMN_COUNT, (height - MIN_GROUND_HEIGHT) / ROW_COUNT);
  return Math.max(1, Math.floor(fittingSize));
}

interface EditorCanvasProps {
  grid: MosqueGrid;
  dispatch: Dispatch<EditorAction>;
}

export const EditorCanvas = memo(function EditorCanvas({
  grid,
  dispatch,
}: EditorCanvasProps): ReactNode {
  const { width, height, onLayout } = useBoardArea();
  const cellSize = computeCellSize(width, height);
  const freeHeight = height - cellSize * ROW_COUNT;
  const groundHeight = Math.max(MIN_GROUND_HEIGHT, Math.round(freeHeight * GROUND_RATIO));
  const left = Math.round((width - cellSize * COLUMN_COUNT) / 2);
  const strokeGesture = useStrokeGesture(cellSize, dispatch);
  const mergedCells = mergeCells(grid);

  return (
    <View onLayout={onLayout} style={styles.canvas}>
      <CanvasBackdrop width={width} height={height} groundHeight={groundHeight} />
      <GestureDetector gesture={strokeGesture}>
        <View collapsable={false} style={styles.grid(cellSize, left, groundHeight)}>
          {grid.map((_, cellIndex) => {
            const mergedCell = findMergedCell(mergedCells, cellIndex);
            return (
              <CellButton
                key={cellIndex}
                cellIndex={cellIndex}
                cellSize={cellSize}
                variant={mergedCell?.variant}
                color={mergedCell?.color}
                dispatch={dispatch}
              />
            );
          })}
          <LayoutAnimationConfig skipEntering>
            {layoutPieces(grid).map((piece) => (
              <PieceView
                key={[piece.row, piece.column, piece.columnSpan, piece.variant].join()}
                cellSize={cellSize}
                {...piece}
              />
            ))}
          </LayoutAnimationConfig>
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, direction: 'ltr', overflow: 'hidden' },
  grid: (cellSize: number, left: number, bottom: number) => ({
    position: 'absolute',
    left,
    bottom,
    width: cellSize * COLUMN_COUNT,
    height: cellSize * ROW_COUNT,
  }),
});
