import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HeroPanel,
  IconButton,
  Row,
  spacing,
  Text,
  Touchable,
  useChangeAnnouncement,
} from '../../../../ui';

const PANEL_STYLE = { alignItems: 'center', gap: 0, padding: spacing.md } as const;

interface CounterControlsProps {
  repeatCount: number;
  targetCount: number;
  onCount: () => void;
  onPrevious?: () => void;
  onNext: () => void;
}

export function CounterControls({
  repeatCount,
  targetCount,
  onCount,
  onPrevious,
  onNext,
}: CounterControlsProps): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const countText = t('position', { number: repeatCount, total: targetCount });
  useChangeAnnouncement(countText);

  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t('counter.previous')}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <Touchable
        aria-label={`${t('tapToCount')}: ${countText}`}
        style={{ flex: 1 }}
        onPress={onCount}
      >
        <HeroPanel style={PANEL_STYLE}>
          <Text variant="title" color="onHero" maxFontSizeMultiplier={1}>
            {countText}
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
            {t('tapToCount')}
          </Text>
        </HeroPanel>
      </Touchable>
      <IconButton icon={ChevronRight} isDirectional label={t('counter.next')} onPress={onNext} />
    </Row>
  );
}
