import { SURAH_COUNT, SURAHS } from '@companion/scripture/surahs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { Column, HeroPanel, ProgressBar, spacing, Text } from '../../../../ui';
import { formatProgress } from '../format-progress';
import { useSurahProgress } from '../use-surah-progress';
import { BrowseList } from './browse-list';
import { SurahRow } from './surah-row';

function ProgressHeader({ completedCount }: { completedCount: number }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  return (
    <Column style={{ marginBottom: spacing.md }}>
      <HeroPanel>
        <Column gap="none">
          <Text variant="display" color="onHero">
            {formatProgress(completedCount, language)}
          </Text>
          <Text color="onHeroMuted">
            {t('progress.count', { completed: completedCount, total: SURAH_COUNT })}
          </Text>
        </Column>
      </HeroPanel>
      <ProgressBar
        label={t('progress.label')}
        fraction={completedCount / SURAH_COUNT}
        color="success"
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('progress.hint')}
      </Text>
    </Column>
  );
}

export function ProgressTab(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { completedNumbers, setCompleted } = useSurahProgress();
  return (
    <BrowseList
      data={SURAHS}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item: surah }) => (
        <SurahRow
          surah={surah}
          isCompleted={completedNumbers.has(surah.number)}
          role="checkbox"
          aria-checked={completedNumbers.has(surah.number)}
          accessibilityActions={[{ name: 'longpress', label: t('markIncomplete') }]}
          onAccessibilityAction={() => setCompleted(surah.number, false)}
          onPress={() => setCompleted(surah.number, true)}
          onLongPress={() => setCompleted(surah.number, false)}
        />
      )}
      ListHeaderComponent={<ProgressHeader completedCount={completedNumbers.size} />}
    />
  );
}
