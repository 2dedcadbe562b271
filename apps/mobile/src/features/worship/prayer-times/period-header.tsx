import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, spacing, Text, LiveText } from '../../../ui';

interface PeriodHeaderProps {
  unit: 'day' | 'week' | 'month';
  title: string;
  subtitle?: string;
  isLastPeriod?: boolean;
  onStep: (step: -1 | 1) => void;
}

/** Names a day, week or month between the buttons that go to the previous and the next. */
export function PeriodHeader({
  unit,
  title,
  subtitle,
  isLastPeriod,
  onStep,
}: PeriodHeaderProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  return (
    <Row gap="none" style={{ paddingVertical: spacing.sm }}>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t(`previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Column gap="none" fills>
        <LiveText variant="label" isCentered>
          {title}
        </LiveText>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" isCentered>
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={t(`next.${unit}`)}
        isDisabled={isLastPeriod}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
