import { useCallback, useEffect, useRef, useState } from 'react';
import { useFailureToast } from '../../../../ui';
import type { MosqueDesign } from '../collections';
import { useMosqueRepository } from '../use-mosque-repository';

export interface Autosave {
  hasFailed: boolean;
  retrySave: () => void;
}

/**
 * Saves each change without a debounce, because a killed app runs no clean-up. The initial design
 * is not saved, so opening the editor and leaving creates no draft.
 */
export function useAutosave({ id, name, grid }: MosqueDesign): Autosave {
  const repository = useMosqueRepository();
  const showFailure = useFailureToast();
  const [hasFailed, setHasFailed] = useState(false);
  const previousDesign = useRef({ name, grid });

  const saveDesign = useCallback(() => {
    repository.saveDesign({ id, name, grid }).then(
      () => setHasFailed(false),
      (error: unknown) => {
        // The toast also shows when the editor closed before the write failed.
        showFailure(error);
        setHasFailed(true);
      },
    );
  }, [repository, showFailure, id, name, grid]);

  useEffect(() => {
    if (previousDesign.current.name === name && previousDesign.current.grid === grid) return;
    previousDesign.current = { name, grid };
    saveDesign();
  }, [name, grid, saveDesign]);

  return { hasFailed, retrySave: saveDesign };
}
