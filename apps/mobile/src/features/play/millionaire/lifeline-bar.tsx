import Ban from 'lucide-react-native/icons/ban';
import Contrast from 'lucide-react-native/icons/contrast';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, spacing, type IconGlyph } from '../../../ui';
import { isLifelineUsed, LIFELINES, type Lifeline, type QuizRound } from './quiz-round';

const LIFELINE_ICONS: Record<Lifeline, IconGlyph> = {
  fiftyFifty: Contrast,
  hint: Lightbulb,
  skip: SkipForward,
};

interface LifelineBarProps {
  round: QuizRound;
  onApply: (lifeline: Lifeline) => void;
}

export function LifelineBar({ round, onApply }: LifelineBarProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  return (
    <Row gap="sm" wraps>
      {LIFELINES.map((lifeline) => (
        <Button
          key={lifeline}
          variant="secondary"
          label={t(`lifelines.${lifeline}`)}
          icon={isLifelineUsed(round, lifeline) ? Ban : LIFELINE_ICONS[lifeline]}
          isDisabled={isLifelineUsed(round, lifeline)}
          onPress={() => onApply(lifeline)}
          style={{ flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs }}
        />
      ))}
    </Row>
  );
}
