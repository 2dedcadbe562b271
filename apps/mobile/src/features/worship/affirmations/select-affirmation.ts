import { listAffirmations } from './affirmation-content';
import type { Affirmation, Emotion } from './affirmation-schema';

/** Excludes anger and grief, whose texts apply only when the user selects that emotion. */
const DAILY_EMOTIONS: readonly Emotion[] = ['hope', 'gratitude', 'patience', 'strength'];

const DAY_MS = 86_400_000;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Changes at midnight in the device's time zone, and takes the emotions in turn. */
export function selectDailyAffirmation(now: Date): Affirmation {
  const dayNumber = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
  const affirmations = listAffirmations(getCyclicItem(DAILY_EMOTIONS, dayNumber));
  return getCyclicItem(affirmations, Math.floor(dayNumber / DAILY_EMOTIONS.length));
}

/** The successor of `lastShownId` in the emotion's set, so none repeats until all were shown. */
export function selectNextAffirmation(
  emotion: Emotion,
  lastShownId: string | undefined,
): Affirmation {
  const affirmations = listAffirmations(emotion);
  return getCyclicItem(affirmations, affirmations.findIndex(({ id }) => id === lastShownId) + 1);
}
