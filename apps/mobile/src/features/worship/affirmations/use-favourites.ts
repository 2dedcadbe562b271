import { useRecords, useRecordStore } from '../../../database/records';
import { useFailureToast } from '../../../ui';
import { favouriteAffirmationKind } from './record-kinds';

interface Favourites {
  /** Newest first; undefined while loading. */
  favouriteIds: string[] | undefined;
  setFavourite: (id: string, isFavourite: boolean) => void;
}

export function useFavourites(): Favourites {
  const showFailure = useFailureToast();
  const store = useRecordStore(favouriteAffirmationKind);
  const records = useRecords(favouriteAffirmationKind, { order: 'newestFirst' });
  return {
    favouriteIds: records?.map(({ ref }) => ref),
    setFavourite(id, isFavourite) {
      const write = isFavourite ? store.saveRecord(id, {}) : store.deleteRecord(id);
      write.catch(showFailure);
    },
  };
}
