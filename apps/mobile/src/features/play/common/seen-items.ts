import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems } from './shuffle-items';

/** Unseen items in random order, then seen items from the oldest. `seenIds` is oldest first. */
export function sortUnseenFirst<Item extends { id: string }>(
  items: readonly Item[],
  seenIds: readonly string[],
  randomSource: RandomSource,
): Item[] {
  return shuffleItems(items, randomSource).sort(
    (left, right) => seenIds.indexOf(left.id) - seenIds.indexOf(right.id),
  );
}

export function appendSeenId(seenIds: readonly string[], id: string): string[] {
  return [...seenIds.filter((seenId) => seenId !== id), id];
}
