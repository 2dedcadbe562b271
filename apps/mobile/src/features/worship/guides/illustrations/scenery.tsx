import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../../ui';
import { createArchPath, ILLUSTRATION_COLORS as COLORS, Stroke } from '../../../../ui/artwork';

// Scenes stand on the origin, in the middle of the floor.

export const VIEW_BOX = '-400 -164 800 180';

const SIDE_ARCH_XS = [-134, 134];

export function Backdrop(): ReactNode {
  return (
    <G>
      <Rect x={-400} y={-164} width={800} height={180} fill={COLORS.mist} />
      <Path d={createArchPath({ x: 0, y: 0, width: 196, height: 176 })} fill={COLORS.ivory} />
      {SIDE_ARCH_XS.map((x) => (
        <G key={x}>
          <Path d={createArchPath({ x, y: -52, width: 36, height: 72 })} fill={COLORS.sky} />
          <Path d={createStarPath(x, -84, 11)} fill={COLORS.ivory} />
        </G>
      ))}
      <Rect x={-400} y={-14} width={800} height={30} fill={COLORS.sand} />
    </G>
  );
}

export function Mat({ x = 0, width }: { x?: number; width: number }): ReactNode {
  const left = x - width / 2;
  return (
    <G>
      <Path d={`M${left + 5} -8h${width - 10}l5 17h${-width}Z`} fill={COLORS.lapis} />
      <Stroke d={`M${left + 6} 5.5h${width - 12}`} color={COLORS.gold} width={1.2} />
    </G>
  );
}

interface ArrowProps {
  d: string;
  /** Moves and turns a head that points right to the end of `d`. */
  headTransform: string;
}

export function Arrow({ d, headTransform }: ArrowProps): ReactNode {
  return (
    <G>
      <Stroke d={d} color={COLORS.terracotta} width={3.5} />
      <Path d="M-3 -7L9 0L-3 7Z" transform={headTransform} fill={COLORS.terracotta} />
    </G>
  );
}

export function Drops({ points }: { points: [x: number, y: number][] }): ReactNode {
  const path = points.map(([x, y]) => `M${x} ${y}c3.6 4.6 1.4 5.6 0 5.6s-3.6 -1 0 -5.6Z`).join('');
  return <Path d={path} fill={COLORS.sky} stroke={COLORS.lapis} strokeWidth={0.4} />;
}
