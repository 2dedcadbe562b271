import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useLanguage } from '../../../i18n/language-context';
import { Row } from '../../../ui';
import { OptionButton, useIsCompact } from '../common';
import { formatOption } from './question-schema';
import { getCurrentQuestion, getOptionStatus, type QuizRound } from './quiz-round';

const STAGGER_MS = 70;

interface QuestionOptionsProps {
  round: QuizRound;
  onSelect: (optionIndex: number) => void;
}

export function QuestionOptions({ round, onSelect }: QuestionOptionsProps): ReactNode {
  const language = useLanguage();
  const isCompact = useIsCompact();
  const question = getCurrentQuestion(round);
  const isAnswered = round.phase.status === 'answered';
  return (
    <Row key={question.id} role="radiogroup" gap="sm" align="stretch" wraps>
      {question.options.map((option, optionIndex) => {
        const status = getOptionStatus(round, optionIndex);
        // After the answer, the explanation takes the space of the other options.
        if (isAnswered && status !== 'correct' && status !== 'wrong') return null;
        return (
          <Animated.View
            key={optionIndex}
            entering={FadeInDown.delay(optionIndex * STAGGER_MS)}
            style={{ flexGrow: 1, flexBasis: isCompact ? '40%' : '100%' }}
          >
            <OptionButton
              label={formatOption(option, language)}
              status={status}
              isDisabled={isAnswered}
              onPress={() => onSelect(optionIndex)}
            />
          </Animated.View>
        );
      })}
    </Row>
  );
}
