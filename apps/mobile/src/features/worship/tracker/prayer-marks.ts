import { formatIsoDate, type CalendarDate } from '@companion/prayer/calendar-date';
import type { PrayerName } from '@companion/prayer/prayer-names';
import type { RxDatabase } from 'rxdb/plugins/core';
import { useDatabase } from '../../../database/database-context';
import { createRecordStore, useRecords } from '../../../database/records';
import { useDependencies } from '../../../ports/dependencies';
import { useFailureToast } from '../../../ui';
import { trackerDayKind } from './record-kinds';

export interface DatedPrayer {
  name: PrayerName;
  date: CalendarDate;
}

export function savePrayerMark(
  database: RxDatabase,
  { name, date }: DatedPrayer,
  isPrayed: boolean,
): Promise<void> {
  return createRecordStore(database, trackerDayKind).updateRecord(
    formatIsoDate(date),
    (names = []) => {
      const otherNames = names.filter((otherName) => otherName !== name);
      return isPrayed ? [...otherNames, name] : otherNames;
    },
  );
}

interface PrayerMarks {
  listPrayedNames: (date: CalendarDate) => PrayerName[];
  toggleMark: (prayer: DatedPrayer) => void;
}

/** `dates` must be in ascending order. */
export function usePrayerMarks(dates: CalendarDate[]): PrayerMarks {
  const database = useDatabase();
  const { haptics } = useDependencies();
  const showFailure = useFailureToast();
  const isoDates = dates.map(formatIsoDate);
  const records = useRecords(trackerDayKind, { from: isoDates[0], to: isoDates.at(-1) });

  function listPrayedNames(date: CalendarDate): PrayerName[] {
    const isoDate = formatIsoDate(date);
    return records?.find(({ ref }) => ref === isoDate)?.value ?? [];
  }

  function toggleMark(prayer: DatedPrayer): void {
    haptics.playEffect('selection');
    savePrayerMark(database, prayer, !listPrayedNames(prayer.date).includes(prayer.name)).catch(
      showFailure,
    );
  }

  return { listPrayedNames, toggleMark };
}
