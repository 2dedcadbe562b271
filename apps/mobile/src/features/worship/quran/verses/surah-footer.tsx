import { findSurah, type Surah } from '@companion/scripture/surahs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, spacing } from '../../../../ui';
import { useSurahLabels } from '../use-surah-labels';
import { useSurahProgress } from '../use-surah-progress';

interface SurahFooterProps {
  surah: Surah;
  onComplete: () => void;
  onOpenNext: () => void;
}

export function SurahFooter({ surah, onComplete, onOpenNext }: SurahFooterProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getName } = useSurahLabels();
  const { completedNumbers, setCompleted } = useSurahProgress();
  const nextSurah = findSurah(surah.number + 1);

  function completeSurah(): void {
    setCompleted(surah.number, true);
    onComplete();
  }

  return (
    <Column style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xl }}>
      {completedNumbers.has(surah.number) ? (
        <Notice tone="success" icon={CircleCheck} title={t('completed')} />
      ) : (
        <Button icon={CircleCheck} label={t('markComplete')} onPress={completeSurah} />
      )}
      {nextSurah && (
        <Button
          variant="secondary"
          label={t('reader.nextSurah', { name: getName(nextSurah) })}
          onPress={onOpenNext}
        />
      )}
    </Column>
  );
}
