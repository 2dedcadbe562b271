import { LANGUAGES } from '@companion/contracts/language';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { parseHadithRef } from '@companion/scripture/source-ref';
import { listAffirmations, listAllAffirmations } from './affirmation-content';
import { EMOTIONS } from './affirmation-schema';

describe('affirmation content', () => {
  it.each(EMOTIONS)('has at least 15 affirmations for %s', (emotion) => {
    const affirmations = listAffirmations(emotion).filter(
      (affirmation) => affirmation.emotion === emotion,
    );

    expect(affirmations.length).toBeGreaterThanOrEqual(15);
  });

  it('has unique IDs', () => {
    const ids = listAllAffirmations().map(({ id }) => id);

    expect([...new Set(ids)]).toEqual(ids);
  });

  it.each(LANGUAGES)('has a summary in language "%s" for every cited hadith', (language) => {
    const hadithRefs = listAllAffirmations()
      .map(({ ref }) => ref)
      .filter(parseHadithRef);

    expect(hadithRefs.filter((ref) => !getHadithSummary(ref)?.summary[language])).toEqual([]);
  });
});
