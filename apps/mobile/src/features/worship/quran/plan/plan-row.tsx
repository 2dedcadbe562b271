import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../../ui';
import { usePagination } from '../use-editions';
import { countPagesBefore } from './reading-plan';
import { useReadingPlan } from './use-reading-plan';

export function PlanRow(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { plan } = useReadingPlan();
  const pagination = usePagination();
  const subtitle = plan
    ? t('plan.pagesRead', {
        read: countPagesBefore(pagination, plan.verseId),
        total: pagination.pageStarts.length,
      })
    : t('plan.invitation');
  return (
    <ListGroup>
      <ListRow
        icon={CalendarCheck}
        title={t('plan.title')}
        subtitle={subtitle}
        onPress={() => router.push('/quran/plan')}
      />
    </ListGroup>
  );
}
