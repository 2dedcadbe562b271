import { useState } from 'react';
import { createHalalResult } from './halal-result';
import type { InputMode } from './mode-picker';
import { useIngredientsForm, type IngredientsForm } from './use-ingredients-form';
import { useLabelPhoto, type LabelPhotoRequest } from './use-label-photo';
import { useSaveResult } from './use-save-result';

interface IngredientInput {
  mode: InputMode;
  selectMode: (mode: InputMode) => void;
  photoRequest: LabelPhotoRequest;
  form: IngredientsForm;
}

/** Holds the photo and the typed text, so that switching the mode loses neither. */
export function useIngredientInput(initialMode: InputMode, barcode?: string): IngredientInput {
  const [mode, setMode] = useState(initialMode);
  const photoRequest = useLabelPhoto(barcode);
  const form = useIngredientsForm({
    createResult: (text) => createHalalResult({ source: 'typed', text }),
    saveResult: useSaveResult(barcode),
  });

  function selectMode(nextMode: InputMode): void {
    // A late reading would otherwise open its result over whatever the user does next.
    if (nextMode !== mode && photoRequest.state.status === 'pending') photoRequest.reset();
    setMode(nextMode);
  }

  return { mode, selectMode, photoRequest, form };
}
