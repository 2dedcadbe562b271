import { parseQuranRef } from '@companion/scripture/source-ref';
import { listAllAffirmations } from '../../../apps/mobile/src/features/worship/affirmations/affirmation-content';
import type { Affirmation } from '../../../apps/mobile/src/features/worship/affirmations/affirmation-schema';
import type { CheckContext, ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';
import { verifySearchTerms } from '../verify-search-terms';

/** A hadith's search terms belong to its summary, which has its own check. */
function verifyVerseTerms(context: CheckContext, { id, ref, searchTerms }: Affirmation): string[] {
  if (!parseQuranRef(ref)) return [];
  if (searchTerms.length === 0) return [`${id}: ${ref} has no searchTerms`];
  return verifySearchTerms(context, { id, ref }, searchTerms);
}

export const verifyContent: ContentCheck = (context) => {
  const affirmations = listAllAffirmations();
  const items = affirmations.map(({ id, ref }) => ({ id, refs: [ref] }));
  const { counts, failures } = verifyRefs(context, items, { hadithSummary: 'translated' });
  const termFailures = affirmations.flatMap((affirmation) =>
    verifyVerseTerms(context, affirmation),
  );
  return { counts, failures: [...failures, ...termFailures] };
};
