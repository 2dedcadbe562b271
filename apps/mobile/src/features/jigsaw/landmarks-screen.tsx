import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, ProgressBar, Screen, spacing, Text } from '../../ui';
import { GRID_SIZES } from './grid';
import { LandmarkCard } from './landmark-card';
import { LANDMARKS } from './landmarks';
import { useSolvedPuzzles } from './use-solved-puzzles';

const PUZZLE_COUNT = LANDMARKS.length * GRID_SIZES.length;
const ITEM_PADDING = spacing.md / 2;

function CollectionProgress(): ReactNode {
  const { t } = useTranslation('jigsaw');
  const { solvedCount } = useSolvedPuzzles();
  const label = t('stars', { earned: solvedCount, total: PUZZLE_COUNT });
  return (
    <Column gap="sm" style={styles.item}>
      <Text role="heading" variant="heading">
        {label}
      </Text>
      <ProgressBar label={label} fraction={solvedCount / PUZZLE_COUNT} color="ornament" />
      <Text variant="caption" color="textMuted">
        {t('starsHint')}
      </Text>
    </Column>
  );
}

export function LandmarksScreen(): ReactNode {
  const { t } = useTranslation('jigsaw');
  const router = useRouter();
  return (
    <Screen title={t('title')} layout="bare">
      <FlashList
        data={LANDMARKS}
        numColumns={2}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={CollectionProgress}
        renderItem={({ item }) => (
          <Column style={styles.item}>
            <LandmarkCard landmark={item} onPress={() => router.push(`/jigsaw/${item.id}`)} />
          </Column>
        )}
        contentContainerStyle={{ padding: spacing.lg - ITEM_PADDING }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, padding: ITEM_PADDING } });
