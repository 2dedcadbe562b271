import { useCollection } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { useFailureToast } from '../../../ui';
import { affirmationStateCollection } from './collections';

interface Favourites {
  /** Newest first; undefined while loading. */
  favouriteIds: string[] | undefined;
  setFavourite: (id: string, isFavourite: boolean) => void;
}

export function useFavourites(): Favourites {
  const showFailure = useFailureToast();
  const collection = useCollection(affirmationStateCollection);
  const documents = useLiveQuery(
    collection.find({ selector: { isFavourite: true }, sort: [{ updatedAt: 'desc' }] }),
  );
  return {
    favouriteIds: documents?.map(({ id }) => id),
    setFavourite(id, isFavourite) {
      collection
        .upsert({ id, isFavourite, updatedAt: new Date().toISOString() })
        .catch(showFailure);
    },
  };
}
