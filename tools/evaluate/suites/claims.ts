import { languageSchema } from '@companion/contracts/language';
import { getTopic } from '@companion/knowledge-base/bundled-library';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { z } from 'zod';
import type { Candidates, Corpus } from '../../../apps/server/src/corpus';
import { describeCandidates } from '../../../apps/server/src/features/chat/describe-candidates';
import { retrieveCandidates } from '../../../apps/server/src/features/chat/find-candidates';
import { checkClaims, VerificationError } from '../../../apps/server/src/grounding/check-claims';
import type { Claim } from '../../../apps/server/src/grounding/claim';
import { createMetrics } from '../../../apps/server/src/metrics/metrics';
import { createModelFactories } from '../../../apps/server/src/models/model-factories';
import { openFullCorpus } from '../../full-corpus';
import { resolveRepositoryPath } from '../../repository-paths';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  question: z.string(),
  language: languageSchema,
  topicId: z.string().nullish(),
  text: z.string(),
  sourceIds: z.array(z.string()).default([]),
  isFaulty: z.boolean().optional(),
});
type ClaimRecord = z.infer<typeof recordSchema>;

interface Prediction {
  isRejected: boolean;
  /** The product withholds a sentence that it cannot verify, so `isRejected` is then true too. */
  hasModelFailed: boolean;
}

/** A model can cite only what it was offered, so the record's sources and topic were candidates. */
async function addCitedCandidates(
  corpus: Corpus,
  { quran, hadith, topics }: Candidates,
  { sourceIds, topicId, language }: ClaimRecord,
): Promise<Candidates> {
  const refs = sourceIds.filter((id) => ![...quran, ...hadith].some(({ ref }) => ref === id));
  const citedVerses = refs.filter(parseQuranRef).map((ref) => getQuranEvidence(ref, language));
  const citedHadith = await Promise.all(refs.map((ref) => corpus.getHadithEvidence(ref, language)));
  const topic = topicId ? getTopic(topicId, 'en') : undefined;
  return {
    quran: [...citedVerses, ...quran],
    hadith: [...citedHadith.filter((evidence) => evidence !== undefined), ...hadith],
    topics: [
      ...(topic ? [{ topic, score: 1, isStrongMatch: false }] : []),
      ...topics.filter((candidate) => candidate.topic.id !== topicId),
    ],
  };
}

function listClaims({ text, sourceIds, topicId }: ClaimRecord): Claim[] {
  const sentence: Claim = { type: 'sentence', text, sourceIds };
  return topicId ? [{ type: 'topic', text: '', sourceIds: [topicId] }, sentence] : [sentence];
}

/** Scores the exact checks and the model of VERIFICATION_MODEL_*, or else that of CHAT_MODEL_*. */
export const suite: EvaluationSuite<ClaimRecord, Prediction> = {
  recordSchema,
  // Model-written. Half of its sentences are false on purpose.
  defaultInputPath: resolveRepositoryPath('tools/evaluate/data/claims.jsonl'),
  async createPredictor() {
    const metrics = createMetrics();
    const models = { verification: createModelFactories(process.env, metrics).verification() };
    const { corpus, close } = await openFullCorpus();
    const { signal } = new AbortController();
    return {
      async predict(record) {
        const { question, language } = record;
        const request = { question, language, history: [], school: 'all' as const };
        const candidates = await addCitedCandidates(
          corpus,
          await retrieveCandidates(corpus, request),
          record,
        );
        const context = describeCandidates(request, candidates);
        try {
          const reasons = await checkClaims({ corpus, models, metrics }, listClaims(record), {
            context,
            signal,
          });
          return { isRejected: reasons.size > 0, hasModelFailed: false };
        } catch (error) {
          if (!(error instanceof VerificationError)) throw error;
          return { isRejected: true, hasModelFailed: true };
        }
      },
      close,
    };
  },
  computeScores: (results) => ({
    'faulty passed': computeRate(
      results.filter(({ record }) => record.isFaulty === true),
      ({ prediction }) => !prediction.isRejected,
    ),
    'sound rejected': computeRate(
      results.filter(({ record }) => record.isFaulty === false),
      ({ prediction }) => prediction.isRejected,
    ),
    'model failures': computeRate(results, ({ prediction }) => prediction.hasModelFailed),
  }),
};
