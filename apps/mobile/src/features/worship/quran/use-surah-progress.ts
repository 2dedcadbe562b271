import { useCollection } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { useDependencies } from '../../../ports/dependencies';
import { useFailureToast } from '../../../ui';
import { surahProgressCollection } from './collections';

interface SurahProgress {
  completedNumbers: ReadonlySet<number>;
  setCompleted: (surahNumber: number, isCompleted: boolean) => void;
}

export function useSurahProgress(): SurahProgress {
  const { haptics } = useDependencies();
  const showFailure = useFailureToast();
  const collection = useCollection(surahProgressCollection);
  const documents = useLiveQuery(collection.find({ selector: { completed: true } }));
  const completedNumbers = new Set(documents?.map(({ number }) => number));

  function setCompleted(surahNumber: number, isCompleted: boolean): void {
    if (completedNumbers.has(surahNumber) === isCompleted) return;
    haptics.playEffect(isCompleted ? 'success' : 'impact');
    collection
      .upsert({
        id: String(surahNumber),
        number: surahNumber,
        completed: isCompleted,
        completedAt: isCompleted ? new Date().toISOString() : undefined,
      })
      .catch(showFailure);
  }

  return { completedNumbers, setCompleted };
}
