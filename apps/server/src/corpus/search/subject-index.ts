import { sourceRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { analyzeTexts, type AnalyzedText } from '../text-analysis/analyze-text';
import { matchRequiredTerms, requiredTermsSchema } from '../text-analysis/required-terms';
import belief from './subjects/belief.json';
import conduct from './subjects/conduct.json';
import dailyLife from './subjects/daily-life.json';
import family from './subjects/family.json';
import history from './subjects/history.json';
import worship from './subjects/worship.json';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

/** Maps the words of a question to sources that use other words: "insurance" to gambling. */
const subjectSchema = z.strictObject({
  id: z.string(),
  requiredTerms: requiredTermsSchema,
  /** The most relevant first. */
  refs: z.array(sourceRefSchema).min(1),
});

/** Model-written. A subject only ranks search results, and none of it is shown. */
export const SUBJECTS = z
  .array(subjectSchema)
  .parse([belief, conduct, dailyLife, family, history, worship].flat());

export interface SubjectMatch {
  refs: string[];
  /** From 0 to 1. It grows with the number and the rarity of the matched terms. */
  score: number;
}

/** The summed rarity at which a subject scores 0.5: about that of one uncommon word. */
const HALF_SCORE_RARITY = 4;

/**
 * `sampleQuestions` show which terms are common in questions: "prayer" says less about a question's
 * subject than "eclipse".
 */
export async function createSubjectMatcher(
  database: Database,
  sampleQuestions: string[],
): Promise<(question: AnalyzedText) => SubjectMatch[]> {
  const phrases = SUBJECTS.flatMap(({ requiredTerms }) => requiredTerms.flat());
  const samples = [
    ...sampleQuestions,
    ...SUBJECTS.map(({ requiredTerms }) => requiredTerms.flat().join(', ')),
  ];
  const getAnalysis = await analyzeTexts(database, [...phrases, ...samples]);

  const sampleCounts = new Map<string, number>();
  for (const term of samples.flatMap((sample) => [...new Set(getAnalysis(sample).terms)])) {
    sampleCounts.set(term, (sampleCounts.get(term) ?? 0) + 1);
  }
  const computeRarity = ({ terms }: AnalyzedText): number =>
    terms.reduce((sum, term) => sum + Math.log(samples.length / (sampleCounts.get(term) ?? 1)), 0);

  const subjects = SUBJECTS.map(({ refs, requiredTerms }) => ({
    refs,
    groups: requiredTerms.map((group) => group.map(getAnalysis)),
  }));
  return (question) =>
    subjects.flatMap(({ refs, groups }) => {
      const matchedGroups = matchRequiredTerms(groups, question);
      if (!matchedGroups) return [];
      const rarity = matchedGroups.reduce(
        (sum, group) => sum + Math.max(...group.map(computeRarity)),
        0,
      );
      return { refs, score: rarity / (rarity + HALF_SCORE_RARITY) };
    });
}
