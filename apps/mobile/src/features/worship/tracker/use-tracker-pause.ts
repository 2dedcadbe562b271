import { formatIsoDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { useRecords, useRecordStore } from '../../../database/records';
import { useFailureToast } from '../../../ui';
import { useToday } from '../prayer-times';
import { findCurrentPause } from './current-pause';
import { trackerPauseKind } from './record-kinds';

interface TrackerPause {
  isPaused: boolean;
  isPausedOnDate: (date: CalendarDate) => boolean;
  togglePause: () => void;
}

export function useTrackerPause(): TrackerPause {
  const store = useRecordStore(trackerPauseKind);
  const showFailure = useFailureToast();
  const today = formatIsoDate(useToday());
  const pauses = useRecords(trackerPauseKind) ?? [];
  const currentPause = findCurrentPause(pauses);

  function isPausedOnDate(date: CalendarDate): boolean {
    const isoDate = formatIsoDate(date);
    return pauses.some((pause) => {
      const lastDate = pause === currentPause ? today : (pause.value.lastDate ?? pause.ref);
      return pause.ref <= isoDate && isoDate <= lastDate;
    });
  }

  function saveToggle(): Promise<void> {
    if (!currentPause) return store.saveRecord(today, { lastDate: null });
    // A pause that ends on its first day was started by mistake.
    if (currentPause.ref >= today) return store.deleteRecord(currentPause.ref);
    return store.saveRecord(currentPause.ref, { lastDate: today });
  }

  return {
    isPaused: currentPause !== undefined,
    isPausedOnDate,
    togglePause: () => void saveToggle().catch(showFailure),
  };
}
