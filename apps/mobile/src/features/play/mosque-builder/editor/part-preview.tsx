import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { drawMosque, MOSQUE_HEIGHT } from '../artwork/draw-pieces';
import { LayerPaths } from '../artwork/layer-paths';
import { CELL_UNITS } from '../artwork/shape';
import { EMPTY_GRID, getCellPosition, ROW_COUNT, type Cell } from '../mosque-grid';

/** A part standing alone, `size` tall. A minaret is two cells tall, to show its crown and its shaft. */
export const PartPreview = memo(function PartPreview({
  size,
  ...cell
}: Cell & { size: number }): ReactNode {
  const [rowCount, visibleHeight] =
    cell.part === 'minaret' ? [2, 1.6 * CELL_UNITS] : [1, CELL_UNITS];
  const grid = EMPTY_GRID.map((_, cellIndex) => {
    const { column, row } = getCellPosition(cellIndex);
    return column === 0 && row >= ROW_COUNT - rowCount ? cell : null;
  });
  const top = MOSQUE_HEIGHT - rowCount * CELL_UNITS;
  return (
    <Svg width={size} height={size} viewBox={`0 ${top} ${CELL_UNITS} ${visibleHeight}`}>
      <LayerPaths layers={drawMosque(grid)} />
    </Svg>
  );
});
