import { loadStoryQuestions } from '@companion/stories/story-questions';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import { SourceLinks } from '../../../../services/sources';
import { ChoiceQuiz } from '../../common';

interface StoryQuizProps {
  storyId: string;
  onFinish: (correctCount: number) => void;
}

export function StoryQuiz({ storyId, onFinish }: StoryQuizProps): ReactNode {
  const language = useLanguage();
  const questions = loadStoryQuestions(storyId).map(({ source, prompt, answer, distractors }) => ({
    prompt: prompt[language],
    answer: answer[language],
    distractors: distractors.map((distractor) => distractor[language]),
    explanation: <SourceLinks sourceRefs={[source.ref]} />,
  }));
  return <ChoiceQuiz questions={questions} onFinish={onFinish} />;
}
