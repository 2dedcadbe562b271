import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, StarBadge, Text } from '../../../../ui';
import { usePagination } from '../use-editions';
import { PortionSummary } from './portion-summary';
import { computeDailyPortion, isPlanFinished } from './reading-plan';
import { useReadingPlan } from './use-reading-plan';

/** Null without a plan in progress. */
export function TodayPagesCard(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { plan, today } = useReadingPlan();
  const pagination = usePagination();
  if (!plan || isPlanFinished(plan)) return null;

  const portion = computeDailyPortion(plan, pagination, today);
  const tone = portion.isRead ? 'success' : 'primary';
  return (
    <Card onPress={() => router.push('/quran/today')}>
      <Row>
        <StarBadge icon={CalendarCheck} tone={tone} size={48} />
        <Column gap="none" fills>
          <Text variant="micro" color={tone}>
            {t('plan.today')}
          </Text>
          <PortionSummary portion={portion} />
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
      </Row>
    </Card>
  );
}
