import { z } from 'zod';
import { defineSetting, useSetting } from '../../../services/preferences';
import { GRID_SIZES, type GridSize } from './grid';
import { landmarkIdSchema, type LandmarkId } from './landmarks';

const solvedPuzzlesSetting = defineSetting(
  'solvedJigsaws',
  z.partialRecord(landmarkIdSchema, z.array(z.literal(GRID_SIZES))),
  {},
);

interface SolvedPuzzles {
  solvedCount: number;
  getSolvedSizes: (landmarkId: LandmarkId) => GridSize[];
  markSolved: (landmarkId: LandmarkId, gridSize: GridSize) => void;
}

export function useSolvedPuzzles(): SolvedPuzzles {
  const [sizesByLandmark, setSizesByLandmark] = useSetting(solvedPuzzlesSetting);

  function getSolvedSizes(landmarkId: LandmarkId): GridSize[] {
    return sizesByLandmark[landmarkId] ?? [];
  }

  function markSolved(landmarkId: LandmarkId, gridSize: GridSize): void {
    const solvedSizes = getSolvedSizes(landmarkId);
    if (solvedSizes.includes(gridSize)) return;
    setSizesByLandmark({ ...sizesByLandmark, [landmarkId]: [...solvedSizes, gridSize] });
  }

  return { solvedCount: Object.values(sizesByLandmark).flat().length, getSolvedSizes, markSolved };
}
