import { getQuranEvidence } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import type { CheckContext } from './content-check';

/** Returns a failure for each term that the English text of `ref` lacks. */
export function verifySearchTerms(
  context: CheckContext,
  { id, ref }: { id: string; ref: string },
  searchTerms: readonly string[],
): string[] {
  const source = parseQuranRef(ref) ? getQuranEvidence(ref, 'en') : context.hadithByRef.get(ref);
  return searchTerms
    .filter((term) => !source?.text.toLowerCase().includes(term.toLowerCase()))
    .map((term) => `${id}: ${ref} does not contain "${term}"`);
}
