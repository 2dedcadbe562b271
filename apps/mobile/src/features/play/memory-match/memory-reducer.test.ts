import {
  array,
  assert,
  constant,
  constantFrom,
  integer,
  oneof,
  property,
  record,
  string,
} from 'fast-check';
import seedrandom from 'seedrandom';
import { CARD_SETS, listPairs } from './card-sets';
import {
  computeScore,
  countMoves,
  createMemoryState,
  getCardStatus,
  isRoundComplete,
  reduceMemoryState,
} from './memory-reducer';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };
const ORDERED_STATE = {
  cards: ['bee', 'bee', 'cat', 'cat'],
  revealedIndexes: [],
  matchedPairs: [],
  flipCount: 0,
};

const stateArbitrary = record({ cardSet: constantFrom(...CARD_SETS), seed: string() }).map(
  ({ cardSet, seed }) => createMemoryState(listPairs(cardSet), seedrandom(seed)),
);
const actionsArbitrary = array(
  oneof(
    record({ type: constant('flip'), cardIndex: integer({ min: -1, max: 16 }) }),
    constant({ type: 'hideMismatch' }),
  ),
  { maxLength: 80, size: 'max' },
);

function flipCards(state, cardIndexes) {
  return cardIndexes
    .map((cardIndex) => ({ type: 'flip', cardIndex }))
    .reduce(reduceMemoryState, state);
}

function listStatuses(state) {
  return state.cards.map((_, cardIndex) => getCardStatus(state, cardIndex));
}

/** Starts with the pair of a card that is already face up. */
function matchAllPairs(state) {
  const { cards, revealedIndexes } = state;
  const pairs = new Set([...revealedIndexes.map((cardIndex) => cards[cardIndex]), ...cards]);
  return flipCards(
    state,
    [...pairs].flatMap((pair) => [cards.indexOf(pair), cards.lastIndexOf(pair)]),
  );
}

describe('every generated round', () => {
  it('has eight pairs, each on two cards', () => {
    assert(
      property(stateArbitrary, ({ cards }) => {
        const cardCounts = [...new Set(cards)].map(
          (pair) => cards.filter((card) => card === pair).length,
        );

        expect(cardCounts).toEqual(Array(8).fill(2));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('can be completed after any sequence of taps', () => {
    assert(
      property(stateArbitrary, actionsArbitrary, (initialState, actions) => {
        const state = [...actions, { type: 'hideMismatch' }].reduce(
          reduceMemoryState,
          initialState,
        );

        expect(isRoundComplete(matchAllPairs(state))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never shows more than two unmatched cards', () => {
    assert(
      property(stateArbitrary, actionsArbitrary, (initialState, actions) => {
        const statuses = listStatuses(actions.reduce(reduceMemoryState, initialState));

        expect(statuses.filter((status) => status === 'revealed').length).toBeLessThanOrEqual(2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('reduceMemoryState', () => {
  it('keeps a pair face up', () => {
    const state = reduceMemoryState(flipCards(ORDERED_STATE, [0, 1]), { type: 'hideMismatch' });

    expect(listStatuses(state)).toEqual(['matched', 'matched', 'hidden', 'hidden']);
  });

  it('turns a mismatch face down', () => {
    const state = reduceMemoryState(flipCards(ORDERED_STATE, [0, 2]), { type: 'hideMismatch' });

    expect(listStatuses(state)).toEqual(['hidden', 'hidden', 'hidden', 'hidden']);
  });

  it('does not match a card with itself', () => {
    expect(listStatuses(flipCards(ORDERED_STATE, [0, 0]))).toEqual([
      'revealed',
      'hidden',
      'hidden',
      'hidden',
    ]);
  });

  it('counts no move for taps on matched cards', () => {
    expect(countMoves(flipCards(ORDERED_STATE, [0, 1, 0, 1]))).toBe(1);
  });
});

it.each([
  ['nothing for a match', [0, 1], 0, 1000],
  ['15 points for a mismatch', [0, 2], 0, 985],
  ['1 point a second', [0, 1], 40, 960],
])('deducts %s', (_, cardIndexes, elapsedSeconds, expectedScore) => {
  expect(computeScore(flipCards(ORDERED_STATE, cardIndexes), elapsedSeconds)).toBe(expectedScore);
});
