import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { BLOCK_SIZE } from './city-geometry';

export const CITY_COLORS = {
  street: '#6F8489',
  pavement: '#F1E3C4',
  courtyard: '#CDB488',
  lawn: '#93C67E',
  water: '#55BFD0',
} as const;

interface BlockDrawingProps {
  groundColor?: string;
  children: ReactNode;
}

/** The ground inside a pavement, under `children`. Coordinates run from 0 to `BLOCK_SIZE`. */
export function BlockDrawing({
  groundColor = CITY_COLORS.lawn,
  children,
}: BlockDrawingProps): ReactNode {
  const groundSize = BLOCK_SIZE - 12;
  return (
    <Svg width={BLOCK_SIZE} height={BLOCK_SIZE}>
      <Rect width={BLOCK_SIZE} height={BLOCK_SIZE} rx={14} fill={CITY_COLORS.pavement} />
      <Rect x={6} y={6} width={groundSize} height={groundSize} rx={9} fill={groundColor} />
      {children}
    </Svg>
  );
}
