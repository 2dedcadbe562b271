import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { getBasmala } from '@companion/scripture/quran-text';
import type { Surah } from '@companion/scripture/surahs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Column, HeroPanel, spacing, Text } from '../../../ui';
import { useSurahLabels } from './use-surah-labels';

export function SurahHeader({ surah, textScale }: { surah: Surah; textScale: number }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const { getDetails } = useSurahLabels();
  const basmala = getBasmala(surah.number);
  return (
    <Column gap="sm" style={{ padding: spacing.lg, paddingBottom: 0 }}>
      <HeroPanel>
        <Column gap="none">
          <Text language="ar" variant="title" color="onHero" isCentered>
            {surah.arabicName}
          </Text>
          <Text variant="caption" color="onHeroMuted" isCentered>
            {getDetails(surah)}
          </Text>
        </Column>
      </HeroPanel>
      <Text variant="micro" weight="regular" color="textMuted" isCentered>
        {t('reader.translation', { translator: getTranslatorCredit(language) })}
      </Text>
      {basmala !== undefined && (
        <Text language="ar" variant="lead" scale={textScale} color="primary" isCentered>
          {basmala}
        </Text>
      )}
    </Column>
  );
}
