import { createFakeAnswer } from '../../../../../dev/fakes/chat-service';
import { listPositionGroups } from './position-groups';

const answer = createFakeAnswer('fr');
const NO_POSITIONS = { hanafi: '', maliki: '', shafii: '', hanbali: '' };

function createTopic(title, overrides = {}) {
  const { schools, schoolSources } = answer;
  return { id: title, title, isAgreed: false, schools, schoolSources, ...overrides };
}

describe('listPositionGroups', () => {
  it.each([
    ['an answer of the first release', { topicTitle: 'Sleep' }, ['Sleep']],
    ['two topics', { topics: [createTopic('Sleep'), createTopic('Blood')] }, ['Sleep', 'Blood']],
    [
      'a model’s positions beside a topic that has none',
      { topicTitle: 'Dreams', topics: [createTopic('Dreams', { schools: NO_POSITIONS })] },
      [null],
    ],
    ['no known position', { schools: NO_POSITIONS }, []],
    ['a question of belief', { isOutsideFiqh: true }, []],
  ])('lists the titles for %s', (_subject, overrides, expectedTitles) => {
    const groups = listPositionGroups({ ...answer, ...overrides });

    expect(groups.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('marks an untranslated topic as English', () => {
    const hanafi = { work: 'Manual', volume: 1, page: 7, englishText: answer.schools.hanafi };

    const groups = listPositionGroups({
      ...answer,
      schoolSources: { ...answer.schoolSources, hanafi },
    });

    expect(groups).toMatchObject([{ language: 'en' }]);
  });
});
