import { getQuranEvidence } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { listAllAffirmations } from '../../../apps/mobile/src/features/affirmations/affirmation-content';
import type { Affirmation } from '../../../apps/mobile/src/features/affirmations/affirmation-schema';
import type { ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';

/** A hadith's search terms belong to its summary, which has its own check. */
function findSearchTermFailures({ id, ref, searchTerms }: Affirmation): string[] {
  if (!parseQuranRef(ref)) return [];
  if (searchTerms.length === 0) return [`${id}: ${ref} has no searchTerms`];

  const translation = getQuranEvidence(ref, 'en').text.toLowerCase();
  return searchTerms
    .filter((term) => !translation.includes(term.toLowerCase()))
    .map((term) => `${id}: ${ref} does not contain "${term}"`);
}

export const check: ContentCheck = (context) => {
  const affirmations = listAllAffirmations();
  const items = affirmations.map(({ id, ref }) => ({ id, refs: [ref] }));
  const { counts, failures } = verifyRefs(context, items, { hadithSummary: 'translated' });
  return { counts, failures: [...failures, ...affirmations.flatMap(findSearchTermFailures)] };
};
