import { MAX_QUESTION_LENGTH, type ChatRequest } from '@companion/contracts/chat';
import { findNamedRefs } from '@companion/scripture/find-named-refs';
import { parseQuranRef } from '@companion/scripture/source-ref';
import type { Candidates, Corpus } from '../../corpus';
import { ApiError } from '../../http/api-error';
import { DEFAULT_PLAN, type AnswerPlan } from './prompts/plan-request';
import { mergeShortSurahs } from './short-surahs';

const MAX_PLANNED_QUERY_COUNT = 3;
const MAX_PROPOSED_REF_COUNT = 6;
/** The verses that a question names come first among the candidates. */
const MAX_EXPLAINED_CANDIDATE_COUNT = 3;

export function listPreviousQuestions({ history }: ChatRequest): string[] {
  return history.filter(({ role }) => role === 'user').map(({ text }) => text);
}

export async function retrieveCandidates(
  corpus: Corpus,
  request: ChatRequest,
  plan = DEFAULT_PLAN,
): Promise<Candidates> {
  const { question, language, photoContext = '' } = request;
  const queries = [question, photoContext, ...plan.queries.slice(0, MAX_PLANNED_QUERY_COUNT)];
  const candidates = await corpus
    .retrieveCandidates({
      queries: queries.filter(Boolean).map((query) => query.slice(0, MAX_QUESTION_LENGTH)),
      refs: plan.refs.slice(0, MAX_PROPOSED_REF_COUNT),
      language,
      previousQuestions: listPreviousQuestions(request),
    })
    .catch((cause: unknown) => {
      throw new ApiError('server_error', 'searching the database failed', { cause });
    });
  return { ...candidates, quran: mergeShortSurahs(candidates.quran) };
}

/** Reads notes by ref when the question names a verse or asks what one means. */
export async function readVerseNotes(
  corpus: Corpus,
  { question }: ChatRequest,
  plan: AnswerPlan,
  { quran }: Candidates,
): Promise<Map<string, string[]>> {
  const isAboutMeaning = plan.asksForMeaning || findNamedRefs(question).some(parseQuranRef);
  const verses = isAboutMeaning ? quran.slice(0, MAX_EXPLAINED_CANDIDATE_COUNT) : [];
  return new Map(
    await Promise.all(
      verses.map(async ({ ref }) => [ref, await corpus.readVerseNotes(ref)] as const),
    ),
  );
}
