import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ArabicLabel, Card, Row, spacing, Text } from '../../../ui';
import { StarRating } from '../common';
import { LESSONS, type Lesson } from './lessons';

const PREVIEW_WORD_COUNT = 2;

export function LessonTile({
  lesson,
  starCount,
}: {
  lesson: Lesson;
  starCount: number;
}): ReactNode {
  const { t } = useTranslation('play/letters');
  const title = t('lessonTitle', { number: LESSONS.indexOf(lesson) + 1 });
  const previewItems =
    lesson.kind === 'words' ? lesson.items.slice(0, PREVIEW_WORD_COUNT) : lesson.items;
  return (
    <Card
      isPadded={false}
      aria-label={`${title}, ${t('stars', { stars: starCount })}`}
      onPress={() => router.navigate(`/letters/${lesson.id}`)}
      style={{ flexGrow: 1, flexBasis: '40%' }}
    >
      <View style={styles.preview}>
        <ArabicLabel variant="lead" color="primary" isCentered>
          {previewItems.map(({ arabic }) => arabic).join(' ')}
        </ArabicLabel>
      </View>
      <Row gap="xs" justify="space-between" wraps style={{ padding: spacing.md }}>
        <Text variant="label">{title}</Text>
        <StarRating starCount={starCount} size={16} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: theme.spacing.sm,
    backgroundColor: theme.colors.primarySoft,
  },
}));
