import { useRecords, useRecordStore } from '../../../database/records';
import { useDependencies } from '../../../ports/dependencies';
import { useFailureToast } from '../../../ui';
import { completedSurahKind } from './record-kinds';

interface SurahProgress {
  completedNumbers: ReadonlySet<number>;
  setCompleted: (surahNumber: number, isCompleted: boolean) => void;
}

export function useSurahProgress(): SurahProgress {
  const { haptics } = useDependencies();
  const showFailure = useFailureToast();
  const store = useRecordStore(completedSurahKind);
  const completedNumbers = new Set(useRecords(completedSurahKind)?.map(({ ref }) => Number(ref)));

  function setCompleted(surahNumber: number, isCompleted: boolean): void {
    if (completedNumbers.has(surahNumber) === isCompleted) return;
    haptics.playEffect(isCompleted ? 'success' : 'impact');
    const ref = String(surahNumber);
    const write = isCompleted ? store.saveRecord(ref, {}) : store.deleteRecord(ref);
    write.catch(showFailure);
  }

  return { completedNumbers, setCompleted };
}
