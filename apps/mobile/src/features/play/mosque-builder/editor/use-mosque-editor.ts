import { useRouter } from 'expo-router';
import { useCallback, useReducer, useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../../ports/dependencies';
import { useFailureToast, useToast } from '../../../../ui';
import type { MosqueDesign } from '../collections';
import { findMissingSection } from '../mosque-grid';
import { useDisplayName } from '../mosque-name';
import { useMosqueRepository } from '../use-mosque-repository';
import {
  createEditorState,
  reduceEditor,
  type EditorAction,
  type EditorState,
} from './editor-reducer';
import { normalizeName } from './normalize-name';
import { useAutosave, type Autosave } from './use-autosave';

type EditorSheetName = 'rename' | 'finish' | 'cityFull';

export interface MosqueEditor {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  /** The name as it is typed. */
  nameText: string;
  setNameText: (text: string) => void;
  displayName: string;
  autosave: Autosave;
  /** True while the edits leave a mosque of the city incomplete. Such edits are not saved. */
  hasIncompleteEdits: boolean;
  sheetName?: EditorSheetName;
  setSheetName: (sheetName?: EditorSheetName) => void;
  /** Says what the mosque lacks, or takes the next step towards the city. */
  finishMosque: () => void;
  addToCity: () => void;
}

export function useMosqueEditor(initialDesign: MosqueDesign, isInCity: boolean): MosqueEditor {
  const { t } = useTranslation('play/mosque-builder');
  const { haptics } = useDependencies();
  const router = useRouter();
  const repository = useMosqueRepository();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const [initialGrid] = useState(initialDesign.grid);
  const [state, dispatchAction] = useReducer(reduceEditor, initialGrid, createEditorState);
  const [nameText, setNameText] = useState(initialDesign.name);
  const [sheetName, setSheetName] = useState<EditorSheetName>();
  const hasIncompleteEdits =
    isInCity && state.grid !== initialGrid && findMissingSection(state.grid) !== undefined;
  const design = {
    id: initialDesign.id,
    name: normalizeName(nameText),
    grid: hasIncompleteEdits ? initialGrid : state.grid,
  };
  const displayName = useDisplayName(design.name);
  const autosave = useAutosave(design);

  const dispatch = useCallback(
    (action: EditorAction) => {
      haptics.playEffect('selection');
      dispatchAction(action);
    },
    [haptics],
  );

  function finishMosque(): void {
    const missingSection = findMissingSection(state.grid);
    if (missingSection) {
      haptics.playEffect('error');
      showToast(t(`editor.missing.${missingSection}`));
    } else if (isInCity) {
      router.dismissTo('/mosques');
    } else {
      setSheetName('finish');
    }
  }

  async function placeMosque(): Promise<void> {
    // An unchanged template has not been autosaved.
    await repository.saveDesign(design);
    if ((await repository.placeMosque(design.id)) === 'city_full') {
      setSheetName('cityFull');
      return;
    }
    haptics.playEffect('success');
    showToast(t('finish.placed', { name: displayName }));
    router.dismissTo('/mosques');
  }

  function addToCity(): void {
    setSheetName(undefined);
    placeMosque().catch(showFailure);
  }

  return {
    state,
    dispatch,
    nameText,
    setNameText,
    displayName,
    autosave,
    hasIncompleteEdits,
    sheetName,
    setSheetName,
    finishMosque,
    addToCity,
  };
}
