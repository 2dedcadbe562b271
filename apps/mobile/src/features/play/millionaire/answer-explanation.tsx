import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import { Card, Row, spacing, Text, useAnnouncement } from '../../../ui';
import { useIsCompact } from '../common';
import type { Question } from './question-schema';

const CARD_STYLE = { gap: spacing.none, padding: spacing.md, paddingTop: spacing.none };

interface AnswerExplanationProps {
  question: Question;
  isCorrect: boolean;
}

export function AnswerExplanation({ question, isCorrect }: AnswerExplanationProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const language = useLanguage();
  const isCompact = useIsCompact();
  const verdict = isCorrect ? t('correct') : t('wrong');
  useAnnouncement(`${verdict} ${question.explanation[language]}`);
  return (
    <Animated.View entering={FadeInDown}>
      <Card style={CARD_STYLE}>
        <Row gap="none" justify="space-between" wraps>
          <Text weight="bold" color={isCorrect ? 'success' : 'danger'}>
            {verdict}
          </Text>
          <SourceLinks sourceRefs={[question.ref]} />
        </Row>
        <Text variant={isCompact ? 'caption' : 'body'}>{question.explanation[language]}</Text>
      </Card>
    </Animated.View>
  );
}
