import { mapSchools } from '@companion/contracts/school';
import type { Answer } from '@companion/contracts/chat';
import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Candidates } from '../../corpus';
import type { AnswerDraft, Passage } from './answer-draft';
import { selectCandidates } from './candidate-refs';
import { guardProse, joinPassages, type GuardContext } from './prose-guard';
import { resolvePositions } from './resolve-positions';

function addExplanation(
  evidence: HadithEvidence,
  draft: AnswerDraft,
  context: GuardContext,
): HadithEvidence {
  const text = draft.hadith.find(({ id }) => id === evidence.ref)?.explanation.trim();
  if (!text || context.language === 'en') return evidence;
  const explanation = joinPassages(guardProse([{ text, sourceIds: [evidence.ref] }], context));
  return { ...evidence, explanation };
}

/**
 * Builds everything but the summary. Text and grades come from `candidates` alone, and a source
 * that only a sentence cites is shown too.
 */
export function resolveCitations(
  draft: AnswerDraft,
  summarySentences: Passage[],
  candidates: Candidates,
  context: GuardContext,
): Omit<Answer, 'summary'> {
  const topic = candidates.topics.find((match) => match.topic.id === draft.topicId)?.topic;
  const positions = resolvePositions(draft, topic, context);
  const citedIds = [
    ...draft.quranIds,
    ...draft.hadith.map(({ id }) => id),
    ...[...summarySentences, ...Object.values(positions)].flatMap(({ sourceIds }) => sourceIds),
  ];
  return {
    language: context.language,
    quran: selectCandidates(candidates.quran, citedIds),
    hadith: selectCandidates(candidates.hadith, citedIds).map((evidence) =>
      addExplanation(evidence, draft, context),
    ),
    schools: mapSchools((school) => positions[school].text),
    schoolSources: mapSchools((school) => positions[school].source),
    topicTitle: topic?.title ?? null,
    isOutsideFiqh: !topic && draft.kind !== 'fiqh',
    needsReferral: draft.needsReferral || topic?.needsReferral === true,
  };
}
