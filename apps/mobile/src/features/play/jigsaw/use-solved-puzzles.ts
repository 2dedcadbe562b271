import { useRecords, useRecordStore } from '../../../database/records';
import { useFailureToast } from '../../../ui';
import type { GridSize } from './grid';
import type { LandmarkId } from './landmarks';
import { solvedJigsawKind } from './record-kinds';

interface SolvedPuzzles {
  solvedCount: number;
  getSolvedSizes: (landmarkId: LandmarkId) => GridSize[];
  markSolved: (landmarkId: LandmarkId, gridSize: GridSize) => void;
}

export function useSolvedPuzzles(): SolvedPuzzles {
  const showFailure = useFailureToast();
  const store = useRecordStore(solvedJigsawKind);
  const records = useRecords(solvedJigsawKind) ?? [];

  function getSolvedSizes(landmarkId: LandmarkId): GridSize[] {
    return records.find(({ ref }) => ref === landmarkId)?.value ?? [];
  }

  function markSolved(landmarkId: LandmarkId, gridSize: GridSize): void {
    if (getSolvedSizes(landmarkId).includes(gridSize)) return;
    store
      .updateRecord(landmarkId, (gridSizes = []) => [...new Set([...gridSizes, gridSize])])
      .catch(showFailure);
  }

  return { solvedCount: records.flatMap(({ value }) => value).length, getSolvedSizes, markSolved };
}
