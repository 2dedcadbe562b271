import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useLanguage } from '../../../i18n/language-context';
import { HeroPanel, Icon, Row, spacing, Text, useAnnouncement } from '../../../ui';
import { useGameLabels, useIsCompact } from '../common';
import { getLevelPoints, LEVEL_COUNT } from './ladder';
import { LadderArches } from './ladder-arches';
import { getCurrentQuestion, isLifelineActive, type QuizRound } from './quiz-round';

const REGULAR_PANEL_STYLE = { flexGrow: 1, gap: spacing.sm, padding: spacing.lg };
const COMPACT_PANEL_STYLE = { flexGrow: 1, gap: spacing.none, padding: spacing.md };

export function QuestionPanel({ round }: { round: QuizRound }): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const gameLabels = useGameLabels();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const question = getCurrentQuestion(round);
  const isHintVisible = round.phase.status === 'asking' && isLifelineActive(round, 'hint');
  useAnnouncement(question.prompt[language]);
  useAnnouncement(isHintVisible ? question.hint[language] : undefined);
  return (
    <HeroPanel style={isCompact ? COMPACT_PANEL_STYLE : REGULAR_PANEL_STYLE}>
      {!isCompact && <LadderArches correctCount={round.correctCount} height={52} />}
      <Row justify="space-between">
        <Text variant="caption" color="onHeroMuted">
          {t('progress', { level: round.level, total: LEVEL_COUNT })}
        </Text>
        <Text variant="caption" weight="bold" color="onHero">
          {round.mode === 'practice'
            ? t('practice.title')
            : gameLabels.formatPoints(getLevelPoints(round.level))}
        </Text>
      </Row>
      <Animated.View
        key={question.id}
        entering={FadeIn}
        style={{ flexGrow: 1, justifyContent: 'center' }}
      >
        <Text role="heading" variant="label" scale={isCompact ? 1 : 1.3} color="onHero" isCentered>
          {question.prompt[language]}
        </Text>
      </Animated.View>
      {isHintVisible && (
        <Row gap="sm" justify="center">
          <Icon icon={Lightbulb} size={18} color="ornament" />
          <Text variant={isCompact ? 'caption' : 'body'} color="onHeroMuted">
            {question.hint[language]}
          </Text>
        </Row>
      )}
    </HeroPanel>
  );
}
