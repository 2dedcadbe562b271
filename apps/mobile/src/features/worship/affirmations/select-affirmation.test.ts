import { listAffirmations } from './affirmation-content';
import { EMOTIONS } from './affirmation-schema';
import { selectDailyAffirmation, selectNextAffirmation } from './select-affirmation';

describe('selectDailyAffirmation', () => {
  it('stays the same throughout a local day', () => {
    expect(selectDailyAffirmation(new Date(2027, 0, 7, 23, 59))).toBe(
      selectDailyAffirmation(new Date(2027, 0, 7, 0, 0)),
    );
  });

  it('changes at local midnight', () => {
    expect(selectDailyAffirmation(new Date(2027, 0, 8, 0, 0))).not.toBe(
      selectDailyAffirmation(new Date(2027, 0, 7, 23, 59)),
    );
  });

  it('repeats none within 60 days', () => {
    const affirmations = Array.from({ length: 60 }, (_, dayIndex) =>
      selectDailyAffirmation(new Date(2027, 2, dayIndex)),
    );

    expect(new Set(affirmations).size).toBe(60);
  });
});

describe('selectNextAffirmation', () => {
  it.each(EMOTIONS)('repeats none for %s until the set is used up', (emotion) => {
    const setSize = listAffirmations(emotion).length;
    const shownIds: string[] = [];

    while (shownIds.length < setSize)
      shownIds.push(selectNextAffirmation(emotion, shownIds.at(-1)).id);

    expect(new Set(shownIds).size).toBe(setSize);
  });

  it('starts again after the last one', () => {
    const affirmations = listAffirmations('hope');

    expect(selectNextAffirmation('hope', affirmations.at(-1)?.id)).toBe(affirmations[0]);
  });
});
