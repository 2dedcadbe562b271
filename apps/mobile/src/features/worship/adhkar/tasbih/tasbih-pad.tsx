import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { HeroPanel, Text, Touchable, useChangeAnnouncement } from '../../../../ui';
import type { Tasbih } from '../record-kinds';
import { BEAD_COUNT, BeadRing } from './bead-ring';

const PANEL_STYLE = { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 0 } as const;

export function TasbihPad({ tasbih, onPress }: { tasbih: Tasbih; onPress: () => void }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  // Nastaliq's line height would push a number of this size out of the ring.
  const digitLanguage = useLanguage() === 'bn' ? 'bn' : 'en';
  const { count, roundLength } = tasbih;
  const ringLength = roundLength ?? BEAD_COUNT;
  const round = Math.max(1, Math.ceil(count / ringLength));
  const countInRound = count - (round - 1) * ringLength;
  useChangeAnnouncement(String(count));

  return (
    <Touchable aria-label={`${t('tapToCount')}: ${count}`} style={{ flex: 1 }} onPress={onPress}>
      <HeroPanel style={PANEL_STYLE}>
        <BeadRing fraction={countInRound / ringLength} />
        <Text
          variant="display"
          scale={2}
          color="onHero"
          language={digitLanguage}
          maxFontSizeMultiplier={1}
        >
          {roundLength === null ? count : countInRound}
        </Text>
        <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
          {roundLength !== null && round > 1
            ? t('tasbih.round', { round, total: count })
            : t('tapToCount')}
        </Text>
      </HeroPanel>
    </Touchable>
  );
}
