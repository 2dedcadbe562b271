import { useCallback, useState } from 'react';
import { useLiveQuery } from '../../../../database/use-live-query';
import { useDependencies } from '../../../../ports/dependencies';
import { useFailureToast } from '../../../../ui';
import { CENTRAL_PLOT, isPlaced, listFreePlots, type CityPosition } from '../city-plan';
import type { Mosque } from '../collections';
import { useMosqueRepository } from '../use-mosque-repository';
import type { CameraTarget } from './use-city-camera';

const DEFAULT_ZOOM = 0.9;

/** The camera raises it to the zoom at which the whole city fits. */
const OVERVIEW_ZOOM = 0.1;

export interface City {
  /** Most recently changed first. */
  mosques: (Mosque & CityPosition)[];
  freePlots: CityPosition[];
  draftCount: number;
  cameraTarget: CameraTarget;
  selectedMosque?: Mosque;
  /** True while the user chooses a plot for `selectedMosque`. */
  isMoving: boolean;
  selectMosque: (mosqueId: string) => void;
  clearSelection: () => void;
  startMove: () => void;
  moveSelectedMosque: (plot: CityPosition) => void;
}

/** Returns undefined while the mosques load. */
export function useCity(): City | undefined {
  const { haptics } = useDependencies();
  const repository = useMosqueRepository();
  const showFailure = useFailureToast();
  const allMosques = useLiveQuery(repository.queryMosques());
  const [selection, setSelection] = useState<{ mosqueId: string; isMoving: boolean }>();
  const selectMosque = useCallback(
    (mosqueId: string) => setSelection({ mosqueId, isMoving: false }),
    [],
  );

  function moveSelectedMosque(plot: CityPosition): void {
    if (!selection) return;
    repository.moveMosque(selection.mosqueId, plot).then(() => {
      haptics.playEffect('impact');
      setSelection(undefined);
    }, showFailure);
  }

  if (!allMosques) return undefined;
  const mosques = allMosques.filter(isPlaced);
  const { cityX, cityY } = mosques[0] ?? CENTRAL_PLOT;
  const isMoving = selection?.isMoving ?? false;
  return {
    mosques,
    freePlots: listFreePlots(mosques),
    draftCount: allMosques.length - mosques.length,
    cameraTarget: { cityX, cityY, zoom: isMoving ? OVERVIEW_ZOOM : DEFAULT_ZOOM },
    selectedMosque: mosques.find(({ id }) => id === selection?.mosqueId),
    isMoving,
    selectMosque,
    clearSelection: () => setSelection(undefined),
    startMove: () => setSelection(selection && { ...selection, isMoving: true }),
    moveSelectedMosque,
  };
}
