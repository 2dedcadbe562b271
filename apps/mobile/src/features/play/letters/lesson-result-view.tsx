import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArabicLabel, Button, HeroPanel, Row, Screen, Text, useAnnouncement } from '../../../ui';
import { ResultEmblem, StarRating } from '../common';
import { LESSONS, type Lesson } from './lessons';

interface LessonResultViewProps {
  lesson: Lesson;
  title: string;
  starCount: number;
  onRepeat: () => void;
}

export function LessonResultView({
  lesson,
  title,
  starCount,
  onRepeat,
}: LessonResultViewProps): ReactNode {
  const { t } = useTranslation('play/letters');
  const nextLesson = LESSONS[LESSONS.indexOf(lesson) + 1];
  useAnnouncement(t('complete'));

  function leaveLesson(): void {
    if (nextLesson) router.setParams({ lessonId: nextLesson.id });
    else router.dismissTo('/letters');
  }

  const footer = (
    <Row gap="sm" align="stretch">
      <Button variant="secondary" label={t('repeat')} onPress={onRepeat} style={{ flex: 1 }} />
      <Button
        label={nextLesson ? t('nextLesson') : t('allLessons')}
        onPress={leaveLesson}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Screen title={title} footer={footer}>
      <HeroPanel style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <ResultEmblem hasPoints />
        <StarRating starCount={starCount} size={40} />
        <Text role="heading" variant="title" color="onHero" isCentered>
          {t('complete')}
        </Text>
        <ArabicLabel variant="title" color="onHeroMuted" isCentered>
          {lesson.items.map(({ arabic }) => arabic).join('، ')}
        </ArabicLabel>
      </HeroPanel>
    </Screen>
  );
}
