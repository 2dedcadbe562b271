import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Column, ProgressBar, Screen, Text } from '../../../ui';
import { RatedTile, TileGrid } from '../common';
import { GRID_SIZES, PICTURE_SIZE } from './grid';
import { LANDMARKS } from './landmarks';
import { LandmarkPicture } from './pictures/landmark-picture';
import { useSolvedPuzzles } from './use-solved-puzzles';

const PUZZLE_COUNT = LANDMARKS.length * GRID_SIZES.length;

export function LandmarksScreen(): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const language = useLanguage();
  const { solvedCount, getSolvedSizes } = useSolvedPuzzles();
  const progressLabel = t('starProgress', { earned: solvedCount, total: PUZZLE_COUNT });
  return (
    <Screen title={t('title')}>
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {progressLabel}
        </Text>
        <ProgressBar label={progressLabel} fraction={solvedCount / PUZZLE_COUNT} color="ornament" />
        <Text variant="caption" color="textMuted">
          {t('starsHint')}
        </Text>
      </Column>
      <TileGrid>
        {LANDMARKS.map(({ id, name, location }) => (
          <RatedTile
            key={id}
            title={name[language]}
            subtitle={location[language]}
            route={`/jigsaw/${id}`}
            artwork={<LandmarkPicture landmarkId={id} />}
            artworkSize={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
            starCount={getSolvedSizes(id).length}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
