import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../i18n/language-context';
import { Card, Column, Text } from '../../ui';
import { StarRating } from '../games';
import { GRID_SIZES } from './grid';
import type { Landmark } from './landmarks';
import { LandmarkImage } from './pictures/landmark-picture';
import { useSolvedPuzzles } from './use-solved-puzzles';

interface LandmarkCardProps {
  landmark: Landmark;
  onPress?: () => void;
  /** Drawn below the location. */
  children?: ReactNode;
}

export function LandmarkCard({ landmark, onPress, children }: LandmarkCardProps): ReactNode {
  const { t } = useTranslation('jigsaw');
  const language = useLanguage();
  const earnedCount = useSolvedPuzzles().getSolvedSizes(landmark.id).length;
  const [name, location] = [landmark.name[language], landmark.location[language]];
  const stars = t('stars', { earned: earnedCount, total: GRID_SIZES.length });
  return (
    <Card
      isPadded={false}
      aria-label={onPress && `${name}, ${location}, ${stars}`}
      onPress={onPress}
      style={styles.card}
    >
      <LandmarkImage landmarkId={landmark.id} />
      <Column gap="sm" justify="space-between" style={styles.caption}>
        <Column gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textMuted">
            {location}
          </Text>
        </Column>
        {children}
        <StarRating starCount={earnedCount} size={20} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1 },
  caption: { flexGrow: 1, padding: theme.spacing.md },
}));
