import seedrandom from 'seedrandom';
import { LEVELS } from './ladder';
import { listQuestions } from './question-packs';
import { selectQuestions } from './select-questions';

const questions = listQuestions();
const firstLevelIds = questions.filter(({ level }) => level === 1).map(({ id }) => id);

function selectInitialQuestions(seenIds = [], seed = 'seed') {
  return selectQuestions(questions, seenIds, seedrandom(seed)).map(({ initial }) => initial);
}

it('selects one question for each level in rising order', () => {
  expect(selectInitialQuestions().map(({ level }) => level)).toEqual(LEVELS);
});

it('selects the only unseen question of a level', () => {
  const [unseenId, ...seenIds] = firstLevelIds;

  expect(selectInitialQuestions(seenIds)[0].id).toBe(unseenId);
});

it('selects the least recently seen question when all were seen', () => {
  const seenIds = [...firstLevelIds].reverse();

  expect(selectInitialQuestions(seenIds)[0].id).toBe(seenIds[0]);
});

it('puts the answer at every option index', () => {
  const selectedQuestions = ['a', 'b', 'c'].flatMap((seed) => selectInitialQuestions([], seed));

  expect(new Set(selectedQuestions.map(({ answerIndex }) => answerIndex))).toEqual(
    new Set([0, 1, 2, 3]),
  );
});

it('throws when a level has no replacement question', () => {
  expect(() => selectQuestions([], [], seedrandom('seed'))).toThrow(
    'level 1 must have >= 2 questions, received 0',
  );
});
