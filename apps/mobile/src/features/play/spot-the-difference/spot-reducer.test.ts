import {
  array,
  assert,
  constant,
  constantFrom,
  nat,
  oneof,
  property,
  record,
  string,
} from 'fast-check';
import seedrandom from 'seedrandom';
import { SCENES } from './scenes';
import { computeScore, createSpotState, isRoundComplete, reduceSpotState } from './spot-reducer';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };
const SHOW_HINT = { type: 'showHint' };
const TAP_BACKGROUND = { type: 'tapBackground' };
const INITIAL_STATE = {
  differences: [1, 3].map((objectIndex) => ({ objectIndex, change: { kind: 'remove' } })),
  foundIndexes: [],
  missCount: 0,
  hintCount: 0,
};

const stateArbitrary = record({ scene: constantFrom(...SCENES), seed: string() }).map(
  ({ scene, seed }) => createSpotState(scene, seedrandom(seed)),
);
const actionsArbitrary = array(
  oneof(nat(20).map(createTap), constant(SHOW_HINT), constant(TAP_BACKGROUND)),
);

function createTap(objectIndex) {
  return { type: 'tapObject', objectIndex };
}

function applyActions(actions, state = INITIAL_STATE) {
  return actions.reduce(reduceSpotState, state);
}

function listDifferentIndexes(state) {
  return state.differences.map(({ objectIndex }) => objectIndex);
}

describe('every generated round', () => {
  it('changes exactly five objects', () => {
    assert(
      property(stateArbitrary, (state) => {
        expect(state.differences).toHaveLength(5);
        expect(new Set(listDifferentIndexes(state)).size).toBe(5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('can be completed after any sequence of taps and hints', () => {
    assert(
      property(stateArbitrary, actionsArbitrary, (state, actions) => {
        const correctTaps = listDifferentIndexes(state).map(createTap);

        expect(isRoundComplete(applyActions([...actions, ...correctTaps], state))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('selects other differences for another seed', () => {
  const [first, second] = ['a', 'b'].map((seed) => createSpotState(SCENES[0], seedrandom(seed)));

  expect(new Set(listDifferentIndexes(first))).not.toEqual(new Set(listDifferentIndexes(second)));
});

it.each([
  [
    'counts a tap on an identical object as a miss',
    [createTap(2)],
    { missCount: 1, foundIndexes: [] },
  ],
  ['counts a tap on the background as a miss', [TAP_BACKGROUND], { missCount: 1 }],
  [
    'ignores a second tap on a difference',
    [createTap(1), createTap(1)],
    { missCount: 0, foundIndexes: [1] },
  ],
  [
    'ignores taps after the last difference',
    [createTap(1), createTap(3), TAP_BACKGROUND],
    { missCount: 0 },
  ],
  ['hints at a difference that remains', [createTap(1), SHOW_HINT], { hintedIndex: 3 }],
  ['counts a visible hint once', [SHOW_HINT, SHOW_HINT], { hintCount: 1 }],
  [
    'clears the hint when its difference is found',
    [SHOW_HINT, createTap(1)],
    { hintedIndex: undefined },
  ],
  [
    'keeps the hint when another difference is found',
    [SHOW_HINT, createTap(3)],
    { hintedIndex: 1 },
  ],
])('%s', (_, actions, expectedState) => {
  expect(applyActions(actions)).toMatchObject(expectedState);
});

it.each([
  ['40 points for a miss', [TAP_BACKGROUND], 0, 960],
  ['120 points for a hint', [SHOW_HINT], 0, 880],
  ['2 points a second', [], 30, 940],
])('deducts %s', (_, actions, elapsedSeconds, expectedScore) => {
  expect(computeScore(applyActions(actions), elapsedSeconds)).toBe(expectedScore);
});
