import type { MosqueGrid, PaintColor, Part, Variant } from '../mosque-grid';
import { applyTool, type Tool } from './apply-tool';

export const MAX_UNDO_COUNT = 100;

/** They apply until the user picks a colour, so that a first mosque is not monochrome. */
const DEFAULT_COLORS: Record<EditorMode, PaintColor> = {
  wall: 'sand',
  arch: 'sand',
  dome: 'turquoise',
  minaret: 'ivory',
  paint: 'gold',
  erase: 'gold',
};

export type EditorMode = Part | 'paint' | 'erase';

export interface ToolSelection {
  mode: EditorMode;
  variants: Record<Part, Variant>;
  color?: PaintColor;
}

export interface EditorState {
  grid: MosqueGrid;
  undoStack: MosqueGrid[];
  redoStack: MosqueGrid[];
  /** True once the current stroke has an entry in `undoStack`. */
  isStrokeRecorded: boolean;
  selection: ToolSelection;
}

/** A stroke is a tap or a drag. It is undone as a whole. */
export type EditorAction =
  | { type: 'startStroke' | 'extendStroke'; cellIndex: number }
  | { type: 'undo' | 'redo' }
  | { type: 'selectMode'; mode: EditorMode }
  | { type: 'selectVariant'; part: Part; variant: Variant }
  | { type: 'selectColor'; color: PaintColor };

export function createEditorState(grid: MosqueGrid): EditorState {
  return {
    grid,
    undoStack: [],
    redoStack: [],
    isStrokeRecorded: false,
    selection: {
      mode: 'wall',
      variants: { wall: 'plaster', arch: 'door', dome: 'onion', minaret: 'pencil' },
    },
  };
}

export function getSelectedColor(selection: ToolSelection, mode = selection.mode): PaintColor {
  return selection.color ?? DEFAULT_COLORS[mode];
}

function getTool(selection: ToolSelection): Tool {
  const { mode, variants } = selection;
  const color = getSelectedColor(selection);
  if (mode === 'erase') return { kind: 'erase' };
  if (mode === 'paint') return { kind: 'paint', color };
  return { kind: 'build', cell: { part: mode, variant: variants[mode], color } };
}

function extendStroke(state: EditorState, cellIndex: number): EditorState {
  const grid = applyTool(state.grid, cellIndex, getTool(state.selection));
  if (grid === state.grid) return state;
  const undoStack = state.isStrokeRecorded
    ? state.undoStack
    : [...state.undoStack, state.grid].slice(-MAX_UNDO_COUNT);
  return { ...state, grid, undoStack, redoStack: [], isStrokeRecorded: true };
}

type StackName = 'undoStack' | 'redoStack';

/** Restores the top grid of `source` and pushes the current grid onto `destination`. */
function restoreGrid(state: EditorState, source: StackName, destination: StackName): EditorState {
  const grid = state[source].at(-1);
  if (!grid) return state;
  return {
    ...state,
    grid,
    [source]: state[source].slice(0, -1),
    [destination]: [...state[destination], state.grid],
    isStrokeRecorded: false,
  };
}

function updateSelection(state: EditorState, changes: Partial<ToolSelection>): EditorState {
  return { ...state, selection: { ...state.selection, ...changes } };
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const { mode, variants } = state.selection;
  switch (action.type) {
    case 'startStroke':
      return extendStroke({ ...state, isStrokeRecorded: false }, action.cellIndex);
    case 'extendStroke':
      return extendStroke(state, action.cellIndex);
    case 'undo':
      return restoreGrid(state, 'undoStack', 'redoStack');
    case 'redo':
      return restoreGrid(state, 'redoStack', 'undoStack');
    case 'selectMode':
      return updateSelection(state, { mode: action.mode });
    case 'selectVariant':
      return updateSelection(state, { variants: { ...variants, [action.part]: action.variant } });
    case 'selectColor':
      // The eraser has no colour, so picking one switches to the brush.
      return updateSelection(state, {
        color: action.color,
        mode: mode === 'erase' ? 'paint' : mode,
      });
  }
}
