import fc from 'fast-check';
import { ALL_CELLS, cellIndexArbitrary, gridArbitrary } from '../../../../../test/mosque-grids';
import { EMPTY_GRID, PAINT_COLORS, PARTS } from '../mosque-grid';
import { createEditorState, MAX_UNDO_COUNT, reduceEditor } from './editor-reducer';

const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createStroke(...cellIndexes: number[]) {
  return cellIndexes.map((cellIndex, index) => ({
    type: index === 0 ? 'startStroke' : 'extendStroke',
    cellIndex,
  }));
}

function applyActions(actions, state = createEditorState(EMPTY_GRID)) {
  return actions.reduce(reduceEditor, state);
}

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .array(cellIndexArbitrary, { minLength: 1, maxLength: 4 })
      .map((cellIndexes) => createStroke(...cellIndexes)),
  },
  { weight: 3, arbitrary: fc.constantFrom([UNDO], [REDO]) },
  fc.constantFrom(...PARTS, 'paint', 'erase').map((mode) => [{ type: 'selectMode', mode }]),
  fc
    .constantFrom(...ALL_CELLS)
    .map(({ part, variant }) => [{ type: 'selectVariant', part, variant }]),
  fc.constantFrom(...PAINT_COLORS).map((color) => [{ type: 'selectColor', color }]),
);
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

it('behaves as a list of grids with a cursor', () => {
  fc.assert(
    fc.property(gridArbitrary, stepsArbitrary, (initialGrid, steps) => {
      let state = createEditorState(initialGrid);
      const history = [JSON.stringify(initialGrid)];
      let cursor = 0;
      for (const actions of steps) {
        state = applyActions(actions, state);
        const gridJson = JSON.stringify(state.grid);
        const [{ type }] = actions;
        if (type === 'undo') cursor = Math.max(cursor - 1, 0);
        if (type === 'redo') cursor = Math.min(cursor + 1, history.length - 1);
        if (type === 'startStroke' && gridJson !== history[cursor]) {
          cursor++;
          history.splice(cursor, Infinity, gridJson);
        }
        expect(gridJson).toBe(history[cursor]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns to the initial grid when everything is undone', () => {
  fc.assert(
    fc.property(gridArbitrary, stepsArbitrary, (initialGrid, steps) => {
      const actions = [...steps.flat(), ...steps.map(() => UNDO)];
      expect(applyActions(actions, createEditorState(initialGrid)).grid).toBe(initialGrid);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns to the edited grid when every undo is redone', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const state = applyActions(steps.flat());
      const actions = [...state.undoStack.map(() => UNDO), ...state.undoStack.map(() => REDO)];
      expect(applyActions(actions, state).grid).toBe(state.grid);
    }),
    PROPERTY_OPTIONS,
  );
});

it('undoes a drag in one step', () => {
  expect(applyActions([...createStroke(35, 36, 37), UNDO]).grid).toBe(EMPTY_GRID);
});

it('limits the undo history', () => {
  const actions = Array.from({ length: MAX_UNDO_COUNT + 5 }, (_, index) => [
    { type: 'selectColor', color: PAINT_COLORS[index % 2] },
    ...createStroke(35),
  ]);

  expect(applyActions(actions.flat()).undoStack).toHaveLength(MAX_UNDO_COUNT);
});

it('switches from the eraser to the brush when a colour is picked', () => {
  const { selection } = applyActions([
    { type: 'selectMode', mode: 'erase' },
    { type: 'selectColor', color: 'pink' },
  ]);

  expect(selection.mode).toBe('paint');
});
