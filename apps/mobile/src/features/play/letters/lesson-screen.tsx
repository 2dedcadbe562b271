import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../database/records';
import { useFailureToast } from '../../../ui';
import { ExerciseView } from './exercise-view';
import { LessonResultView } from './lesson-result-view';
import { LESSONS, type Lesson } from './lessons';
import { lessonStarsKind } from './record-kinds';
import { StudyView } from './study-view';

type LessonPhase =
  { status: 'studying' | 'exercising' } | { status: 'finished'; starCount: number };

function LessonFlow({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation('play/letters');
  const store = useRecordStore(lessonStarsKind);
  const showFailure = useFailureToast();
  const [phase, setPhase] = useState<LessonPhase>({ status: 'studying' });
  const viewProps = { lesson, title: t('lessonTitle', { number: LESSONS.indexOf(lesson) + 1 }) };

  function finishLesson(starCount: number): void {
    setPhase({ status: 'finished', starCount });
    store
      .updateRecord(lesson.id, (savedCount = 0) => Math.max(savedCount, starCount))
      .catch(showFailure);
  }

  switch (phase.status) {
    case 'studying':
      return <StudyView {...viewProps} onFinish={() => setPhase({ status: 'exercising' })} />;
    case 'exercising':
      return <ExerciseView {...viewProps} onFinish={finishLesson} />;
    case 'finished':
      return (
        <LessonResultView
          {...viewProps}
          starCount={phase.starCount}
          onRepeat={() => setPhase({ status: 'studying' })}
        />
      );
  }
}

export function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  return lesson ? <LessonFlow key={lessonId} lesson={lesson} /> : <Redirect href="/letters" />;
}
