import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../database/records';
import { Button, HeroPanel, LoadingState, ProgressBar, Screen, Section, Text } from '../../../ui';
import { TileGrid } from '../common';
import { LessonTile } from './lesson-tile';
import { LESSON_KINDS, LESSONS, listLessons } from './lessons';
import { lessonStarsKind } from './record-kinds';

export function LessonListScreen(): ReactNode {
  const { t } = useTranslation('play/letters');
  const records = useRecords(lessonStarsKind);
  if (!records) {
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  }

  const starCounts = new Map(records.map((record) => [record.ref, record.value]));
  const remainingLessons = LESSONS.filter(({ id }) => !starCounts.has(id));
  const [nextLesson] = remainingLessons;
  const finishedCount = LESSONS.length - remainingLessons.length;
  const progressLabel = t('progress', { finished: finishedCount, total: LESSONS.length });
  return (
    <Screen
      title={t('title')}
      footer={
        nextLesson && (
          <Button
            label={finishedCount === 0 ? t('start') : t('nextLesson')}
            onPress={() => router.navigate(`/letters/${nextLesson.id}`)}
          />
        )
      }
    >
      <HeroPanel>
        <Text variant="heading" color="onHero">
          {t('introduction')}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {progressLabel}
        </Text>
      </HeroPanel>
      <ProgressBar label={progressLabel} fraction={finishedCount / LESSONS.length} />
      {LESSON_KINDS.map((kind) => (
        <Section key={kind} title={t(`kinds.${kind}`)}>
          <TileGrid>
            {listLessons(kind).map((lesson) => (
              <LessonTile
                key={lesson.id}
                lesson={lesson}
                starCount={starCounts.get(lesson.id) ?? 0}
              />
            ))}
          </TileGrid>
        </Section>
      ))}
      <Text variant="caption" color="textMuted">
        {t('teacherNote')}
      </Text>
    </Screen>
  );
}
