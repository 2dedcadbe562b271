import { z } from 'zod';
import { defineSetting, useSetting } from '../../../services/preferences';
import { EMOTIONS, type Affirmation, type Emotion } from './affirmation-schema';
import { selectNextAffirmation } from './select-affirmation';

const lastShownIdsSetting = defineSetting(
  'lastShownAffirmationIds',
  z.partialRecord(z.enum(EMOTIONS), z.string()),
  {},
);

/** Returns a function that advances through an emotion's set, from where the last visit stopped. */
export function useAffirmationCycle(): (emotion: Emotion, current?: Affirmation) => Affirmation {
  const [lastShownIds, setLastShownIds] = useSetting(lastShownIdsSetting);
  return (emotion, current) => {
    const candidate = selectNextAffirmation(emotion, lastShownIds[emotion]);
    // The candidate can be on screen already when it was opened from Home or the favourites.
    const next = candidate === current ? selectNextAffirmation(emotion, candidate.id) : candidate;
    setLastShownIds({ ...lastShownIds, [emotion]: next.id });
    return next;
  };
}
