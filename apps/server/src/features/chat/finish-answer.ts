import type { Answer, ChatEvent, Positions, Sources } from '@companion/contracts/chat';
import { mapSchools } from '@companion/contracts/school';
import { getTopic } from '@companion/knowledge-base/bundled-library';
import { createAnswerTopic } from '@companion/knowledge-base/topic-answer';
import { listTopicRefs, type LocalizedTopic } from '@companion/knowledge-base/topic-schema';
import { listCitedIds } from '../../grounding/citations';
import type { Claim } from '../../grounding/claim';
import { filterVerifiedClaims } from '../../grounding/filter-verified-claims';
import { ApiError } from '../../http/api-error';
import type { AnswerDraft } from './answer-draft';
import type { AnswerJob } from './answer-job';
import { listExplanationClaims, listPositionClaims } from './draft-claims';
import type { AnswerProgress } from './stream-draft';

/** Of each kind. */
const MAX_SEARCH_RESULT_COUNT = 3;

function getTopics({ request }: AnswerJob, topicIds: string[]): LocalizedTopic[] {
  return topicIds.flatMap((topicId) => getTopic(topicId, request.language) ?? []);
}

export function isSupportNeeded({ plan }: AnswerJob, { openings }: AnswerProgress): boolean {
  return plan.isCrisis || openings.some(({ needsSupport }) => needsSupport);
}

function getFlags(
  job: AnswerJob,
  progress: AnswerProgress,
): Required<Pick<Answer, 'needsSupport' | 'needsReferral' | 'isPlainReply'>> {
  const needsSupport = isSupportNeeded(job, progress);
  const isPlainReply = needsSupport || progress.openings.at(-1)?.kind === 'conversation';
  const isReferred = [...progress.openings, ...getTopics(job, progress.topicIds)].some(
    ({ needsReferral }) => needsReferral,
  );
  return { needsSupport, isPlainReply, needsReferral: isReferred && !needsSupport };
}

/** Text and grades come from the candidates alone. Other IDs are dropped. */
function selectEvidence(
  { candidates, context }: AnswerJob,
  claims: readonly Claim[],
  otherIds: string[] = [],
): Sources {
  const ids = listCitedIds([...claims, { text: '', sourceIds: otherIds }], context);
  return {
    quran: ids.flatMap((id) => candidates.quran.find(({ ref }) => ref === id) ?? []),
    hadith: ids.flatMap((id) => candidates.hadith.find(({ ref }) => ref === id) ?? []),
  };
}

function isEmpty({ quran, hadith }: Sources): boolean {
  return quran.length + hadith.length === 0;
}

function selectSearchResults(job: AnswerJob, evidence: Sources): Answer['searchResults'] {
  const { quran, hadith, topics } = job.candidates;
  const topicIds = topics.slice(0, MAX_SEARCH_RESULT_COUNT).map(({ topic }) => topic.id);
  return {
    quran: quran.filter((item) => !evidence.quran.includes(item)).slice(0, MAX_SEARCH_RESULT_COUNT),
    hadith: hadith
      .filter((item) => !evidence.hadith.includes(item))
      .slice(0, MAX_SEARCH_RESULT_COUNT),
    topics: getTopics(job, topicIds).map(({ id, text }) => ({ id, title: text.title })),
  };
}

function addExplanations({ quran, hadith }: Sources, claims: Claim[]): Sources {
  return {
    quran,
    hadith: hadith.map((evidence) => {
      const explanation = claims.find(({ sourceIds }) => sourceIds.includes(evidence.ref))?.text;
      return explanation ? { ...evidence, explanation } : evidence;
    }),
  };
}

function createUncitedPositions(claims: Claim[]): Positions {
  return {
    schools: mapSchools((school) => claims.find((claim) => claim.school === school)?.text ?? ''),
    schoolSources: mapSchools(() => null),
  };
}

/** Verifies the draft's explanations and uncited positions, and omits those that fail. */
export async function* finishVerifiedAnswer(
  job: AnswerJob,
  progress: AnswerProgress,
  draft: AnswerDraft,
): AsyncGenerator<ChatEvent> {
  const { summary, topicIds } = progress;
  if (summary.blocks.length === 0) throw new ApiError('model_error', 'model summary is empty');

  const flags = getFlags(job, progress);
  const libraryTopics = flags.isPlainReply ? [] : getTopics(job, topicIds);
  const topics = libraryTopics.map(createAnswerTopic);
  const mainTopic = topics.find(({ schools }) => Object.values(schools).some(Boolean));
  const listedIds = [...draft.quranIds, ...draft.hadith.map(({ id }) => id)];
  const citedEvidence = selectEvidence(job, summary.claims, listedIds);
  const evidence = isEmpty(citedEvidence)
    ? selectEvidence(job, [], libraryTopics.flatMap(listTopicRefs))
    : citedEvidence;

  const lacksEvidence = isEmpty(evidence) && !flags.isPlainReply;
  const hasRecitation = summary.blocks.some(({ type }) => type === 'recitation');
  if (lacksEvidence && !hasRecitation) yield summary.appendNotice('noSource');
  // A caller hears only the summary, and does not see the app's referral card.
  if (job.speech && flags.needsReferral) yield summary.appendNotice('referral');

  const needsPositions = !mainTopic && !flags.isPlainReply;
  const details = await filterVerifiedClaims(
    job,
    [...listExplanationClaims(draft, job), ...(needsPositions ? listPositionClaims(draft) : [])],
    job,
  );
  const { schools, schoolSources } = mainTopic ?? createUncitedPositions(details);
  const isUnsourced = lacksEvidence && !hasRecitation && topics.length === 0;
  yield {
    event: 'answer',
    data: {
      ...flags,
      ...addExplanations(evidence, details),
      language: job.request.language,
      summary: summary.getText(),
      blocks: summary.blocks,
      schools,
      schoolSources,
      topics,
      topicTitle: (mainTopic ?? topics[0])?.title ?? null,
      isOutsideFiqh: needsPositions && draft.kind === 'belief_or_history',
      searchResults: isUnsourced ? selectSearchResults(job, evidence) : undefined,
    },
  };
}

/** Says that the answer could not be checked, and offers what the search found instead. */
export function* finishIncompleteAnswer(
  job: AnswerJob,
  progress: AnswerProgress,
): Generator<ChatEvent> {
  const { summary } = progress;
  const flags = getFlags(job, progress);
  const evidence = selectEvidence(job, summary.claims);
  const failureNotice = summary.blocks.length > 0 ? 'unverifiedRemainder' : 'unverifiedAnswer';
  yield summary.appendNotice(flags.needsSupport ? 'support' : failureNotice);
  yield {
    event: 'answer',
    data: {
      ...flags,
      ...evidence,
      ...createUncitedPositions([]),
      language: job.request.language,
      summary: summary.getText(),
      blocks: summary.blocks,
      topicTitle: null,
      isOutsideFiqh: false,
      isIncomplete: true,
      searchResults: flags.isPlainReply ? undefined : selectSearchResults(job, evidence),
    },
  };
}
