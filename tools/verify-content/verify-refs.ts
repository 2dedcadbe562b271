import { LANGUAGES } from '@companion/contracts/language';
import { gradeHadith } from '@companion/scripture/hadith-grading';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { isCrossReference } from '../../apps/server/src/corpus/import/cross-references';
import type { CheckContext, CheckResult } from './content-check';

export interface CitingItem {
  id: string;
  refs: readonly string[];
}

export interface RefRequirements {
  /** Which summary a cited hadith needs. The app needs 'translated' to show a hadith offline. */
  hadithSummary: 'none' | 'english' | 'translated';
}

function findRefFailure(
  context: CheckContext,
  ref: string,
  { hadithSummary }: RefRequirements,
): string | undefined {
  if (parseQuranRef(ref)) return undefined;

  const hadith = context.hadithByRef.get(ref);
  if (!hadith) return 'does not exist';
  if (!gradeHadith(hadith.collection, hadith.grades)) return 'is weak or ungraded';
  if (isCrossReference(hadith.text)) return 'only points to another narration';
  if (hadithSummary === 'none') return undefined;

  const summary = getHadithSummary(ref)?.summary;
  if (!summary) return 'has no summary';
  const isTranslated = LANGUAGES.every((language) => summary[language]);
  return hadithSummary === 'translated' && !isTranslated ? 'has no translated summary' : undefined;
}

/** Checks that every ref exists, and that every cited hadith is admitted and summarized. */
export function verifyRefs(
  context: CheckContext,
  items: readonly CitingItem[],
  requirements: RefRequirements = { hadithSummary: 'english' },
): CheckResult {
  const citations = items.flatMap(({ id, refs }) => refs.map((ref) => ({ id, ref })));
  return {
    counts: { items: items.length, refs: citations.length },
    failures: citations.flatMap(({ id, ref }) => {
      const failure = findRefFailure(context, ref, requirements);
      return failure ? `${id}: ${ref} ${failure}` : [];
    }),
  };
}
