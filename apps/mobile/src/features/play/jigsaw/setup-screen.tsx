import { Redirect, useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Chip, Row, Screen, Text } from '../../../ui';
import { useBestScore, useGameLabels } from '../common';
import { GRID_SIZES, type GridSize } from './grid';
import { LandmarkCard } from './landmark-card';
import type { Landmark } from './landmarks';
import { getPuzzleLevel } from './puzzle-level';
import { useRouteLandmark } from './use-route-landmark';
import { useSolvedPuzzles } from './use-solved-puzzles';

function PuzzleSetup({ landmark }: { landmark: Landmark }): ReactNode {
  const { t } = useTranslation('play/jigsaw');
  const gameLabels = useGameLabels();
  const router = useRouter();
  const { getSolvedSizes } = useSolvedPuzzles();
  const [gridSize, setGridSize] = useState<GridSize>(3);
  const bestScore = useBestScore('puzzle', getPuzzleLevel(landmark.id, gridSize));

  const footer = (
    <>
      <Row role="radiogroup" aria-label={t('size')} gap="sm">
        {GRID_SIZES.map((size) => (
          <Chip
            key={size}
            label={`${size}×${size}`}
            language="en"
            icon={getSolvedSizes(landmark.id).includes(size) ? Star : undefined}
            isSelected={size === gridSize}
            onPress={() => setGridSize(size)}
          />
        ))}
      </Row>
      <Button
        label={t('start')}
        onPress={() => router.push(`/jigsaw/${landmark.id}/${gridSize}`)}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <LandmarkCard landmark={landmark} />
      <Text variant="caption" color="textMuted">
        {t('instructions')}
      </Text>
      {bestScore && (
        <Row>
          <Badge icon={Trophy} label={gameLabels.formatBestScore(bestScore.score)} />
        </Row>
      )}
    </Screen>
  );
}

export function SetupScreen(): ReactNode {
  const landmark = useRouteLandmark();
  return landmark ? <PuzzleSetup landmark={landmark} /> : <Redirect href="/jigsaw" />;
}
