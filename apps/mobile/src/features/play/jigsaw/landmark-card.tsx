import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Column, Row, spacing, Text } from '../../../ui';
import { StarRating } from '../common';
import type { Landmark } from './landmarks';
import { LandmarkImage } from './pictures/landmark-picture';
import { useSolvedPuzzles } from './use-solved-puzzles';

export function LandmarkCard({ landmark }: { landmark: Landmark }): ReactNode {
  const language = useLanguage();
  const starCount = useSolvedPuzzles().getSolvedSizes(landmark.id).length;
  return (
    <Card isPadded={false}>
      <LandmarkImage landmarkId={landmark.id} />
      <Column gap="sm" style={{ padding: spacing.lg }}>
        <Row>
          <Column gap="none" fills>
            <Text role="heading" variant="heading">
              {landmark.name[language]}
            </Text>
            <Text variant="caption" color="textMuted">
              {landmark.location[language]}
            </Text>
          </Column>
          <StarRating starCount={starCount} size={20} />
        </Row>
        <Text>{landmark.fact[language]}</Text>
      </Column>
    </Card>
  );
}
