import type { Language } from '@companion/contracts/language';
import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { hasBasmalaHeading, type Surah } from '@companion/scripture/surahs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArabicVerses } from '../../../../services/content';
import { ArabicLabel, Column, HeroPanel, spacing, Text } from '../../../../ui';
import { useSurahLabels } from '../use-surah-labels';

interface SurahHeaderProps {
  surah: Surah;
  /** The translations that are shown, and so credited. */
  languages: Language[];
  textScale: number;
}

export function SurahHeader({ surah, languages, textScale }: SurahHeaderProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getDetails } = useSurahLabels();
  const basmala = useArabicVerses(1).value?.[0];
  return (
    <Column gap="sm" style={{ padding: spacing.lg, paddingBottom: spacing.sm }}>
      <HeroPanel style={{ paddingVertical: spacing.md }}>
        <Column gap="none">
          <ArabicLabel variant="title" color="onHero" isCentered>
            {surah.arabicName}
          </ArabicLabel>
          <Text variant="caption" color="onHeroMuted" isCentered>
            {getDetails(surah)}
          </Text>
        </Column>
      </HeroPanel>
      {languages.map((language) => (
        <Text key={language} variant="micro" weight="regular" color="textMuted" isCentered>
          {t('reader.translation', { translator: getTranslatorCredit(language) })}
        </Text>
      ))}
      {hasBasmalaHeading(surah.number) && (
        <Text language="ar" variant="lead" scale={textScale} color="primary" isCentered>
          {basmala}
        </Text>
      )}
    </Column>
  );
}
