import { useCollection } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { storyProgressCollection, type StoryProgress } from './collections';

/** The most recently read story first; undefined while loading. */
export function useStoryProgress(): StoryProgress[] | undefined {
  return useLiveQuery(
    useCollection(storyProgressCollection).find({ sort: [{ updatedAt: 'desc' }] }),
  );
}
