import { isAtPosition, isPlaced, listFreePlots, type CityPosition } from './city-plan';
import type { Mosque } from './collections';

/** A mosque whose plot is taken gets the nearest free one, or becomes a draft in a full city. */
export function assignImportedPlots(
  importedMosques: readonly Mosque[],
  localMosques: readonly Mosque[],
): Mosque[] {
  const importedIds = new Set(importedMosques.map(({ id }) => id));
  const otherMosques = localMosques.filter(({ id }) => !importedIds.has(id));
  const assignedMosques: Mosque[] = [];
  const displacedMosques: Mosque[] = [];
  const listRemainingPlots = (): CityPosition[] =>
    listFreePlots([...otherMosques, ...assignedMosques]);

  for (const mosque of importedMosques) {
    const isDisplaced =
      isPlaced(mosque) && !listRemainingPlots().some((plot) => isAtPosition(mosque, plot));
    (isDisplaced ? displacedMosques : assignedMosques).push(mosque);
  }
  for (const mosque of displacedMosques) {
    const [plot] = listRemainingPlots();
    assignedMosques.push({ ...mosque, cityX: plot?.cityX, cityY: plot?.cityY });
  }
  return assignedMosques;
}
