import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import {
  Button,
  Column,
  ConfirmSheet,
  EmptyState,
  HeroPanel,
  LoadingState,
  Notice,
  Screen,
  Text,
} from '../../../../ui';
import { usePagination } from '../use-editions';
import { formatEndDate } from './format-plan';
import { PlanForm } from './plan-form';
import {
  computeDailyPortion,
  countPagesBefore,
  isPlanFinished,
  type ReadingPlan,
} from './reading-plan';
import { ReminderSection } from './reminder-section';
import { TodayPagesCard } from './today-pages-card';
import { useReadingPlan } from './use-reading-plan';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const pagination = usePagination();
  const { plan, today, savePlan, deletePlan } = useReadingPlan();
  const [action, setAction] = useState<'changeDate' | 'end'>();

  function submitPlan(submittedPlan: ReadingPlan): void {
    savePlan(submittedPlan);
    setAction(undefined);
  }

  if (plan === undefined) return <LoadingState />;
  if (plan === null || action === 'changeDate')
    return <PlanForm currentPlan={plan ?? undefined} today={today} onSubmit={submitPlan} />;
  if (isPlanFinished(plan)) {
    return (
      <Screen
        title={t('plan.title')}
        footer={<Button label={t('plan.startAgain')} onPress={deletePlan} />}
      >
        <EmptyState
          icon={CalendarCheck}
          title={t('plan.finishedTitle')}
          message={t('plan.finishedMessage')}
        />
      </Screen>
    );
  }

  const readPageCount = countPagesBefore(pagination, plan.verseId);
  return (
    <Screen title={t('plan.title')}>
      <HeroPanel>
        <Column gap="none">
          <Text variant="title" color="onHero">
            {t('plan.pagesRead', { read: readPageCount, total: pagination.pageStarts.length })}
          </Text>
          <Text color="onHeroMuted">
            {t('plan.finishBy', { date: formatEndDate(plan.endDate, language) })}
          </Text>
        </Column>
      </HeroPanel>
      {computeDailyPortion(plan, pagination, today).isOverdue && (
        <Notice tone="warning" message={t('plan.overdue')} />
      )}
      <TodayPagesCard />
      <Text variant="caption" color="textMuted">
        {t('plan.hint')}
      </Text>
      <ReminderSection
        selectedHour={plan.reminderHour}
        onSelect={(reminderHour) => savePlan({ ...plan, reminderHour })}
      />
      <Column gap="sm">
        <Button
          variant="secondary"
          label={t('plan.changeDate')}
          onPress={() => setAction('changeDate')}
        />
        <Button variant="plain" label={t('plan.end')} onPress={() => setAction('end')} />
      </Column>
      {action === 'end' && (
        <ConfirmSheet
          title={t('plan.endTitle')}
          message={t('plan.endMessage')}
          confirmLabel={t('plan.end')}
          onConfirm={deletePlan}
          onClose={() => setAction(undefined)}
        />
      )}
    </Screen>
  );
}
