import { memo, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { drawPieces } from '../artwork/draw-pieces';
import { LayerPaths } from '../artwork/layer-paths';
import { CELL_UNITS } from '../artwork/shape';
import type { Piece } from '../layout-pieces';

const DROP_ANIMATION = FadeInUp.duration(140);
/** Sets an automatic support apart from the parts that the user placed. */
const SUPPORT_STYLE = { opacity: 0.4 };

function getTopRow({ row, rowSpan }: Piece): number {
  return row - rowSpan + 1;
}

/** Fills its parent. */
function PieceDrawing({ piece }: { piece: Piece }): ReactNode {
  const viewBox = [piece.column, getTopRow(piece), piece.columnSpan, piece.rowSpan]
    .map((cellCount) => cellCount * CELL_UNITS)
    .join(' ');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      preserveAspectRatio="none"
      style={piece.variant === 'support' && SUPPORT_STYLE}
    >
      <LayerPaths layers={drawPieces([piece])} />
    </Svg>
  );
}

export const PieceView = memo(function PieceView({
  cellSize,
  ...piece
}: Piece & { cellSize: number }): ReactNode {
  return (
    <Animated.View
      testID={`piece-${piece.row}-${piece.column}`}
      entering={DROP_ANIMATION}
      style={{
        position: 'absolute',
        left: piece.column * cellSize,
        top: getTopRow(piece) * cellSize,
        width: piece.columnSpan * cellSize,
        height: piece.rowSpan * cellSize,
        pointerEvents: 'none',
      }}
    >
      <PieceDrawing piece={piece} />
    </Animated.View>
  );
});
