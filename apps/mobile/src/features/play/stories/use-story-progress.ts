import { useRecords } from '../../../database/records';
import { storyProgressKind, type StoryProgress } from './record-kinds';

/** The most recently read story first; undefined while loading. */
export function useStoryProgress(): StoryProgress[] | undefined {
  const records = useRecords(storyProgressKind, { order: 'newestFirst' });
  return records?.map(({ ref, value }) => ({ ...value, storyId: ref }));
}
