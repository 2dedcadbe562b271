import { LINE_WIDTH } from '@companion/scripture/mushaf-format';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath } from '../../../../ui';
import { SIDE_MARGIN } from './page-geometry';

const HEIGHT = 1640;
const INSET = 130;
const STAR_RADIUS = 520;
const STAR_CENTERS = [1, 3, 5]
  .map((step) => 2 * INSET + step * STAR_RADIUS)
  .flatMap((x) => [x, LINE_WIDTH - x]);
const STARS_PATH = STAR_CENTERS.map((x) => createStarPath(x, 0, STAR_RADIUS)).join('');
const INNER_STARS_PATH = STAR_CENTERS.map((x) => createStarPath(x, 0, STAR_RADIUS / 2, 0.54)).join(
  '',
);
const TITLE_SCALE = 0.9;
const TITLE_TRANSFORM = `translate(${(LINE_WIDTH * (1 - TITLE_SCALE)) / 2} 300) scale(${TITLE_SCALE})`;

/** A surah's title in its band, centred vertically on y = 0. */
export function SurahFrame({ titlePath }: { titlePath: string }): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <G transform={`translate(${SIDE_MARGIN} 0)`}>
      <Rect y={-HEIGHT / 2} width={LINE_WIDTH} height={HEIGHT} rx={300} fill={colors.hero} />
      <G fill="none" stroke={colors.ornament} strokeWidth={30}>
        <Rect
          x={INSET}
          y={INSET - HEIGHT / 2}
          width={LINE_WIDTH - 2 * INSET}
          height={HEIGHT - 2 * INSET}
          rx={190}
        />
        <Path d={STARS_PATH} />
      </G>
      <Path d={INNER_STARS_PATH} fill={colors.ornament} />
      <Path d={titlePath} transform={TITLE_TRANSFORM} fill={colors.onHero} />
    </G>
  );
}
