import type { GridSize } from './grid';
import type { LandmarkId } from './landmarks';

/** Saved with each score, so a landmark keeps its value. Levels below 10 name no landmark. */
const BASE_LEVELS: Record<LandmarkId, number> = {
  'masjid-al-haram': 10,
  'prophets-mosque': 20,
  'al-aqsa': 30,
  'sultan-ahmed': 40,
  badshahi: 50,
  'sheikh-zayed': 60,
  'hassan-ii': 70,
  djenne: 80,
};

/** The `level` under which the scores of one landmark at one size are saved. */
export function getPuzzleLevel(landmarkId: LandmarkId, gridSize: GridSize): number {
  return BASE_LEVELS[landmarkId] + gridSize;
}
