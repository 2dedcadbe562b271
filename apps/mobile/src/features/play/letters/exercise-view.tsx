import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { Screen } from '../../../ui';
import { ChoiceQuiz, type ChoiceQuestion } from '../common';
import { ArabicPanel } from './arabic-panel';
import { computeLessonStars, createExercises, type Exercise } from './exercises';
import type { Lesson } from './lessons';

interface ExerciseViewProps {
  lesson: Lesson;
  title: string;
  onFinish: (starCount: number) => void;
}

export function ExerciseView({ lesson, title, onFinish }: ExerciseViewProps): ReactNode {
  const { t } = useTranslation('play/letters');
  const { randomSource } = useDependencies();
  const language = useLanguage();
  const [exercises] = useState(() => createExercises(lesson, randomSource));

  function createQuestion({ arabic, item, distractors }: Exercise): ChoiceQuestion {
    return {
      prompt: t(`prompts.${lesson.kind}`),
      figure: <ArabicPanel kind={lesson.kind} arabic={arabic} />,
      answer: item.name[language],
      distractors: distractors.map(({ name }) => name[language]),
    };
  }

  return (
    <Screen title={title}>
      <ChoiceQuiz
        questions={exercises.map(createQuestion)}
        onFinish={(correctCount) => onFinish(computeLessonStars(correctCount, exercises.length))}
      />
    </Screen>
  );
}
