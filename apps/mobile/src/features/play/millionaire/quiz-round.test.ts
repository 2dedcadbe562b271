import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { LEVELS } from './ladder';
import { listQuestions } from './question-packs';
import {
  createQuizRound,
  getCurrentQuestion,
  getOptionStatus,
  LIFELINES,
  reduceQuizRound,
} from './quiz-round';
import { selectQuestions } from './select-questions';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 200 };
const levelArbitrary = fc.constantFrom(...LEVELS);

function createRound(seed = 0, mode = 'scored') {
  return createQuizRound(selectQuestions(listQuestions(), [], seedrandom(String(seed))), mode);
}

function submitAnswer(round, { isCorrect }) {
  const { options, answer } = getCurrentQuestion(round);
  const optionIndex = options.findIndex((option) => (option === answer) === isCorrect);
  return [{ type: 'selectOption', optionIndex }, { type: 'confirmAnswer' }].reduce(
    reduceQuizRound,
    round,
  );
}

function passLevel(round) {
  return reduceQuizRound(submitAnswer(round, { isCorrect: true }), { type: 'advanceLevel' });
}

function createRoundAtLevel(level, seed = 0) {
  return LEVELS.slice(0, level - 1).reduce(passLevel, createRound(seed));
}

function applyLifeline(round, lifeline) {
  return reduceQuizRound(round, { type: 'applyLifeline', lifeline });
}

function finishRound(round) {
  return reduceQuizRound(round, { type: 'finishRound' });
}

function listRemainingOptions(round) {
  return getCurrentQuestion(round).options.filter(
    (_, index) => getOptionStatus(round, index) !== 'removed',
  );
}

it('can be won for every seed, wherever the lifelines are used', () => {
  const lifelineLevelsArbitrary = fc.record({
    fiftyFifty: levelArbitrary,
    hint: levelArbitrary,
    skip: levelArbitrary,
  });
  const property = fc.property(fc.integer(), lifelineLevelsArbitrary, (seed, lifelineLevels) => {
    let round = createRound(seed);
    for (const level of LEVELS) {
      const lifelines = LIFELINES.filter((lifeline) => lifelineLevels[lifeline] === level);
      round = passLevel(lifelines.reduce(applyLifeline, round));
    }

    expect(finishRound(round)).toMatchObject({ score: 1_000_000, phase: { outcome: 'won' } });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves the answer and one distractor after 50:50', () => {
  const property = fc.property(
    fc.integer(),
    levelArbitrary,
    fc.boolean(),
    (seed, level, isSkipped) => {
      const lifelines = isSkipped ? ['skip', 'fiftyFifty'] : ['fiftyFifty'];

      const round = lifelines.reduce(applyLifeline, createRoundAtLevel(level, seed));

      expect(listRemainingOptions(round)).toHaveLength(2);
      expect(listRemainingOptions(round)).toContain(getCurrentQuestion(round).answer);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [1, 0],
  [3, 0],
  [4, 2_000],
  [6, 2_000],
  [7, 20_000],
  [12, 150_000],
])('scores a wrong answer at level %i as %i points', (level, expectedScore) => {
  const round = finishRound(submitAnswer(createRoundAtLevel(level), { isCorrect: false }));

  expect(round).toMatchObject({ score: expectedScore, phase: { outcome: 'lost' } });
});

it('keeps the points of the last correct answer when the player stops', () => {
  expect(finishRound(createRoundAtLevel(6))).toMatchObject({
    score: 10_000,
    phase: { outcome: 'stopped' },
  });
});

it('does not advance after a wrong answer', () => {
  const round = submitAnswer(createRound(), { isCorrect: false });

  expect(reduceQuizRound(round, { type: 'advanceLevel' })).toBe(round);
});

it('ignores a second answer to the same question', () => {
  const round = submitAnswer(createRound(), { isCorrect: false });

  expect(submitAnswer(round, { isCorrect: true })).toBe(round);
});

it.each(LIFELINES)('ignores a second use of %s', (lifeline) => {
  const round = passLevel(applyLifeline(createRound(), lifeline));

  expect(applyLifeline(round, lifeline)).toBe(round);
});

it('ignores the selection of an option that 50:50 removed', () => {
  const round = applyLifeline(createRound(), 'fiftyFifty');
  const [optionIndex] = getCurrentQuestion(round).removableIndexes;

  expect(reduceQuizRound(round, { type: 'selectOption', optionIndex })).toBe(round);
});

it('does not apply 50:50 to the replacement of a skipped question', () => {
  const round = ['fiftyFifty', 'skip'].reduce(applyLifeline, createRound());

  expect(listRemainingOptions(round)).toHaveLength(4);
});

describe('practice', () => {
  it('continues after a wrong answer', () => {
    const round = submitAnswer(createRound(0, 'practice'), { isCorrect: false });

    expect(reduceQuizRound(round, { type: 'advanceLevel' }).level).toBe(2);
  });

  it('awards no points', () => {
    expect(submitAnswer(createRound(0, 'practice'), { isCorrect: true }).score).toBe(0);
  });
});
