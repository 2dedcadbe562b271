import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import {
  Button,
  Card,
  HeroPanel,
  Row,
  Screen,
  Section,
  spacing,
  Text,
  useAnnouncement,
} from '../../../ui';
import { LadderArches } from './ladder-arches';
import type { QuizMode, QuizRound } from './quiz-round';

interface PracticeResultViewProps {
  round: QuizRound;
  onStart: (mode: QuizMode) => void;
}

export function PracticeResultView({ round, onStart }: PracticeResultViewProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const language = useLanguage();
  const { correctCount, missedQuestions } = round;
  const headline = t('practice.result', {
    correct: correctCount,
    total: correctCount + missedQuestions.length,
  });
  useAnnouncement(headline);

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        label={t('practice.again')}
        onPress={() => onStart('practice')}
        style={{ flex: 1 }}
      />
      <Button
        label={t('practice.playForPoints')}
        onPress={() => onStart('scored')}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <HeroPanel>
        <LadderArches correctCount={correctCount} height={84} />
        <Text role="heading" variant="title" color="onHero" isCentered>
          {headline}
        </Text>
      </HeroPanel>
      {missedQuestions.length > 0 && (
        <Section title={t('practice.review')}>
          {missedQuestions.map((question) => (
            <Card key={question.id} style={{ gap: spacing.xs, paddingBottom: spacing.xs }}>
              <Text variant="label">{question.prompt[language]}</Text>
              <Text color="textMuted">{question.explanation[language]}</Text>
              <SourceLinks sourceRefs={[question.ref]} />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
}
