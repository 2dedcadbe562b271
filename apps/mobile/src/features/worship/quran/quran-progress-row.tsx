import { SURAH_COUNT } from '@companion/scripture/surahs';
import { router } from 'expo-router';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';
import { useSurahProgress } from './use-surah-progress';

export function QuranProgressRow(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { completedNumbers } = useSurahProgress();
  return (
    <ListRow
      icon={BookOpenCheck}
      title={t('progress.label')}
      subtitle={t('progress.count', { completed: completedNumbers.size, total: SURAH_COUNT })}
      onPress={() => router.push('/quran?tab=progress')}
    />
  );
}
