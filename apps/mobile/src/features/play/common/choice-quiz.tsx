import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Column, Text, useAnnouncement } from '../../../ui';
import { OptionButton, type OptionStatus } from './option-button';
import { shuffleItems } from './shuffle-items';

export interface ChoiceQuestion {
  prompt: string;
  /** Drawn between the prompt and the options. */
  figure?: ReactNode;
  answer: string;
  distractors: readonly string[];
  /** Drawn once the question is answered. */
  explanation?: ReactNode;
}

interface QuestionStepProps {
  question: ChoiceQuestion;
  onContinue: (isCorrect: boolean) => void;
}

function QuestionStep({ question, onContinue }: QuestionStepProps): ReactNode {
  const { t } = useTranslation('play/common');
  const { haptics, randomSource } = useDependencies();
  const { prompt, figure, answer, distractors, explanation } = question;
  const [options] = useState(() => shuffleItems([answer, ...distractors], randomSource));
  const [selectedOption, setSelectedOption] = useState<string>();
  const isAnswered = selectedOption !== undefined;
  const isCorrect = selectedOption === answer;
  const verdict = isCorrect ? t('quiz.correct') : t('quiz.wrong', { answer });
  useAnnouncement(isAnswered ? verdict : undefined);

  function selectOption(option: string): void {
    setSelectedOption(option);
    haptics.playEffect(option === answer ? 'success' : 'error');
  }

  function getOptionStatus(option: string): OptionStatus {
    if (!isAnswered) return 'idle';
    return option === answer ? 'correct' : 'wrong';
  }

  // After the answer, the verdict takes the space of the other options.
  const visibleOptions = isAnswered
    ? options.filter((option) => option === answer || option === selectedOption)
    : options;
  return (
    <>
      <Text role="heading" variant="heading">
        {prompt}
      </Text>
      {figure}
      <Column role="radiogroup" gap="sm">
        {visibleOptions.map((option) => (
          <OptionButton
            key={option}
            label={option}
            status={getOptionStatus(option)}
            isDisabled={isAnswered}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
      {isAnswered && (
        <>
          <Text weight="bold" color={isCorrect ? 'success' : 'text'}>
            {verdict}
          </Text>
          {explanation}
          <Button label={t('quiz.continue')} onPress={() => onContinue(isCorrect)} />
        </>
      )}
    </>
  );
}

interface ChoiceQuizProps {
  questions: readonly ChoiceQuestion[];
  onFinish: (correctCount: number) => void;
}

/** Asks each question once. A wrong answer shows the correct one, and the quiz continues. */
export function ChoiceQuiz({ questions, onFinish }: ChoiceQuizProps): ReactNode {
  const { t } = useTranslation('play/common');
  const [results, setResults] = useState<boolean[]>([]);
  const question = questions[results.length];

  function recordResult(isCorrect: boolean): void {
    const nextResults = [...results, isCorrect];
    setResults(nextResults);
    if (nextResults.length === questions.length) onFinish(nextResults.filter(Boolean).length);
  }

  if (!question) return null;
  return (
    <Column>
      <Text variant="micro" color="primary">
        {t('quiz.position', { number: results.length + 1, total: questions.length })}
      </Text>
      <QuestionStep key={results.length} question={question} onContinue={recordResult} />
    </Column>
  );
}
