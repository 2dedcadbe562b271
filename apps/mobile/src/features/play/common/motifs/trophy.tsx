import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Highlight, Shade, Stroke } from '../../../../ui/artwork';
import { createStarPath } from '../../../../ui/star-path';

export function Trophy(): ReactNode {
  return (
    <>
      <Stroke
        d="M-26 -34H-41Q-43 -8 -18 -3M26 -34H41Q43 -8 18 -3"
        color={ILLUSTRATION_COLORS.gold}
        width={6}
      />
      <Path
        d="M-28 -43H28Q30 4 6 12Q3 25 15 31H-15Q-3 25 -6 12Q-30 4 -28 -43Z"
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Shade d="M19 -43H28Q30 4 6 12Q3 25 15 31H5Q-1 22 1 11Q20 0 19 -43Z" />
      <Rect x={-32} y={-48} width={64} height={8} rx={4} fill={ILLUSTRATION_COLORS.sand} />
      <Highlight d="M-21 -33Q-21 -14 -15 -5" />
      <Path d={createStarPath(0, -19, 13)} fill={ILLUSTRATION_COLORS.ivory} />
      <Path d={createStarPath(0, -19, 7)} fill={ILLUSTRATION_COLORS.turquoise} />
      <Rect x={-23} y={30} width={46} height={18} rx={3} fill={ILLUSTRATION_COLORS.terracotta} />
      <Rect x={-11} y={36} width={22} height={6} rx={2} fill={ILLUSTRATION_COLORS.sand} />
    </>
  );
}
