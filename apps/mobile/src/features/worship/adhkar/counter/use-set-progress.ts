import type { DailySetId } from '@companion/knowledge-base/supplications/supplication-schema';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../../database/records';
import { useCurrentMinute } from '../../../../ui/use-current-minute';
import { setProgressKind, type SetProgress } from '../record-kinds';
import { isProgressExpired, isSetComplete } from './set-progress';

/** Returns undefined while loading, and null when the set has no recent progress. */
export function useSetProgress(setId: DailySetId): SetProgress | null | undefined {
  const record = useRecord(setProgressKind, setId);
  const now = useCurrentMinute();
  return record && (isProgressExpired(setId, record.updatedAt, now) ? null : record.value);
}

interface SetStatus {
  isLoading: boolean;
  isComplete: boolean;
  /** Undefined until the set is started. */
  label?: string;
}

export function useSetStatus(setId: DailySetId): SetStatus {
  const { t } = useTranslation('worship/adhkar');
  const progress = useSetProgress(setId);
  if (!progress) return { isLoading: progress === undefined, isComplete: false };

  const isComplete = isSetComplete(progress);
  const label = isComplete
    ? t('counter.complete')
    : t('position', { number: progress.entryIndex + 1, total: progress.entryCount });
  return { isLoading: false, isComplete, label };
}
