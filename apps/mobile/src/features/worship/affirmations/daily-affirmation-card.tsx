import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../../ui/use-current-minute';
import { AffirmationCard } from './affirmation-card';
import { selectDailyAffirmation } from './select-affirmation';

export function DailyAffirmationCard(): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  const now = useCurrentMinute();
  return <AffirmationCard title={t('today')} affirmation={selectDailyAffirmation(now)} />;
}
