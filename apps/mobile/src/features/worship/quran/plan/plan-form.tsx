import { addDays, formatIsoDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { getVerseId } from '@companion/scripture/verse-ids';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { useSettingValue } from '../../../../services/preferences';
import { Button, OptionList, Screen, Section } from '../../../../ui';
import { hijriAdjustmentSetting } from '../../prayer-times';
import { readingPositionSetting } from '../reader-settings';
import { usePagination } from '../use-editions';
import { usePositionLabels } from '../use-position-labels';
import { formatEndDate } from './format-plan';
import { computeDailyPortion, findRamadanEnd, type ReadingPlan } from './reading-plan';

const DAY_COUNTS = [7, 30, 90, 180, 365];

interface PlanFormProps {
  /** The plan whose end date is being changed. */
  currentPlan?: ReadingPlan;
  today: CalendarDate;
  onSubmit: (plan: ReadingPlan) => void;
}

export function PlanForm({ currentPlan, today, onSubmit }: PlanFormProps): ReactNode {
  const { t } = useTranslation(['worship/quran', 'common']);
  const language = useLanguage();
  const pagination = usePagination();
  const { getVerseLabel } = usePositionLabels();
  const position = useSettingValue(readingPositionSetting);
  const positionVerseId = position ? getVerseId(position) : 1;
  const ramadanEnd = findRamadanEnd(today, useSettingValue(hijriAdjustmentSetting));
  const [goalIndex, setGoalIndex] = useState(0);
  const [startVerseId, setStartVerseId] = useState(1);

  const goals = [
    ...(ramadanEnd ? [{ label: t('plan.byRamadanEnd'), date: ramadanEnd }] : []),
    ...DAY_COUNTS.map((days) => ({
      label: t('plan.inDays', { days }),
      date: addDays(today, days - 1),
    })),
  ].map(({ label, date }, index) => {
    const plan = { verseId: startVerseId, ...currentPlan, endDate: formatIsoDate(date) };
    const count = computeDailyPortion(plan, pagination, today).pageCount;
    const description = t('plan.pace', { count, date: formatEndDate(plan.endDate, language) });
    return { value: index, label, description, plan };
  });

  function submitPlan(): void {
    const goal = goals[goalIndex];
    if (goal) onSubmit(goal.plan);
  }

  return (
    <Screen
      title={t('plan.title')}
      footer={<Button label={t(currentPlan ? 'common:save' : 'plan.start')} onPress={submitPlan} />}
    >
      <Section title={t('plan.goal')}>
        <OptionList options={goals} selectedValue={goalIndex} onSelect={setGoalIndex} />
      </Section>
      {!currentPlan && positionVerseId > 1 && (
        <Section title={t('plan.startFrom')}>
          <OptionList
            options={[
              { value: 1, label: t('plan.beginning') },
              { value: positionVerseId, label: getVerseLabel(positionVerseId) },
            ]}
            selectedValue={startVerseId}
            onSelect={setStartVerseId}
          />
        </Section>
      )}
    </Screen>
  );
}
