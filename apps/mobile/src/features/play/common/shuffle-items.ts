import type { RandomSource } from '../../../ports/random-source';

export function shuffleItems<Item>(items: readonly Item[], randomSource: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: randomSource() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
