import { getOtherAsrRule } from '@companion/prayer/asr-rule';
import { addDays, isSameDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { TIME_NAMES } from '@companion/prayer/prayer-names';
import { computeSchedule } from '@companion/prayer/prayer-schedule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { Button, ListGroup, Notice } from '../../../ui';
import { formatCalendarDate } from './format-time';
import { PeriodHeader } from './period-header';
import { ScheduleRow } from './schedule-row';
import { TwilightRuleSheet } from './twilight-rule-sheet';
import { useEstimationNote } from './use-estimation-note';
import { useHijriLabels } from './use-hijri-labels';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

/** A user who follows no single school also sees Asr by the other rule. */
function useOtherAsrNote(date: CalendarDate, prayerDay: PrayerDay): string | undefined {
  const { t } = useTranslation('worship/prayer-times');
  const { formatClockTime } = useTimeLabels(prayerDay);
  if (useSettingValue(schoolSetting) !== 'all') return undefined;

  const asrRule = getOtherAsrRule(prayerDay.options.asrRule);
  const { time } = computeSchedule(date, { ...prayerDay.options, asrRule }).asr;
  return time && t(`otherAsr.${asrRule}`, { time: formatClockTime(time) });
}

/** The times of one day, with controls that step through the days. */
export function DaySchedule({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const { formatHijriDate } = useHijriLabels();
  const [dayOffset, setDayOffset] = useState(0);
  const [isChoosingRule, setIsChoosingRule] = useState(false);
  const { today, options, periodStart } = prayerDay;
  const date = addDays(today, dayOffset);
  const schedule = computeSchedule(date, options);
  const otherAsrNote = useOtherAsrNote(date, prayerDay);
  const estimationNote = useEstimationNote([schedule]);
  return (
    <>
      <ListGroup>
        <PeriodHeader
          unit="day"
          title={formatCalendarDate(date, language, 'full')}
          subtitle={formatHijriDate(date)}
          onStep={(step) => setDayOffset(dayOffset + step)}
        />
        {TIME_NAMES.map((name) => (
          <ScheduleRow
            key={name}
            name={name}
            entry={schedule[name]}
            note={name === 'asr' ? otherAsrNote : undefined}
            timeZone={options.timeZone}
            isCurrent={
              name !== 'sunrise' && name === periodStart.name && isSameDate(date, periodStart.date)
            }
          />
        ))}
        {dayOffset !== 0 && (
          <Button variant="plain" label={t('backToToday')} onPress={() => setDayOffset(0)} />
        )}
      </ListGroup>
      {TIME_NAMES.some((name) => !schedule[name].time) && (
        <Notice tone="warning" message={t('unavailableNote')} />
      )}
      {estimationNote !== undefined && (
        <Notice message={estimationNote}>
          <Button variant="plain" label={t('chooseRule')} onPress={() => setIsChoosingRule(true)} />
        </Notice>
      )}
      {isChoosingRule && (
        <TwilightRuleSheet options={options} onClose={() => setIsChoosingRule(false)} />
      )}
    </>
  );
}
