import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath, Row } from '../../../ui';
import { PopIn } from './pop-in';
import { MAX_STAR_COUNT } from './scoring';

const STAR_PATH = createStarPath(0, 0, 11, 0.66);
const STAGGER_MS = 180;

interface StarRatingProps {
  starCount: number;
  size: number;
}

/** Earned stars are filled and the rest are outlined. */
export function StarRating({ starCount, size }: StarRatingProps): ReactNode {
  const { t } = useTranslation('play/common');
  const { ornament } = useUnistyles().theme.colors;
  return (
    <Row accessible role="img" aria-label={t('stars', { count: starCount })} gap="xs">
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <PopIn key={index} delayMs={(index + 1) * STAGGER_MS}>
          <Svg width={size} height={size} viewBox="-12 -12 24 24">
            <Path
              d={STAR_PATH}
              fill={index < starCount ? ornament : 'none'}
              stroke={ornament}
              strokeWidth={1.3}
              strokeLinejoin="round"
            />
          </Svg>
        </PopIn>
      ))}
    </Row>
  );
}
