import { getCalendarDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { useRecord, useRecordStore } from '../../../../database/records';
import { useFailureToast } from '../../../../ui';
import { useCurrentMinute } from '../../../../ui/use-current-minute';
import { READING_PLAN_REF, readingPlanKind } from '../record-kinds';
import type { ReadingPlan } from './reading-plan';

interface PlanController {
  /** Undefined while loading, and null when the user has no plan. */
  plan: ReadingPlan | null | undefined;
  today: CalendarDate;
  savePlan: (plan: ReadingPlan) => void;
  deletePlan: () => void;
}

export function useReadingPlan(): PlanController {
  const showFailure = useFailureToast();
  const store = useRecordStore(readingPlanKind);
  const record = useRecord(readingPlanKind, READING_PLAN_REF);
  return {
    plan: record && record.value,
    today: getCalendarDate(useCurrentMinute()),
    savePlan: (plan) => void store.saveRecord(READING_PLAN_REF, plan).catch(showFailure),
    deletePlan: () => void store.deleteRecord(READING_PLAN_REF).catch(showFailure),
  };
}
