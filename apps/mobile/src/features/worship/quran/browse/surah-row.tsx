import type { Surah } from '@companion/scripture/surahs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSurahLabels } from '../use-surah-labels';
import { NumberedRow, type NumberedRowProps } from './numbered-row';

/** Opens the surah, unless `rowProps` has another `onPress`. */
export function SurahRow({
  surah,
  ...rowProps
}: Partial<NumberedRowProps> & { surah: Surah }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getName, getDetails } = useSurahLabels();
  return (
    <NumberedRow
      number={surah.number}
      title={getName(surah)}
      subtitle={rowProps.isCompleted ? t('completed') : getDetails(surah)}
      arabicTitle={surah.arabicName}
      onPress={() => router.push(`/quran/${surah.number}`)}
      {...rowProps}
    />
  );
}
