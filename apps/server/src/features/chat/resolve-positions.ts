import type { SchoolSource } from '@companion/contracts/chat';
import { mapSchools, type School } from '@companion/contracts/school';
import { getManualTitle, type FiqhTopic } from '../../corpus';
import type { AnswerDraft, Passage } from './answer-draft';
import { getNotice } from './notices';
import { guardProse, joinPassages, type GuardContext } from './prose-guard';

interface ResolvedPosition extends Passage {
  source: SchoolSource | null;
}

type TopicPosition = FiqhTopic['positions'][School];

function getSchoolSource(position: TopicPosition): SchoolSource | null {
  if (position.basis === 'unsourced') return null;
  const { work, volume, page, endPage } = position.citation;
  const { basis, text: englishText } = position;
  return { work: getManualTitle(work), volume, page, endPage, basis, englishText };
}

/** A translation that is missing, or that the guard alters, gives way to the English text. */
function resolveTopicPosition(
  position: TopicPosition,
  passages: Passage[],
  context: GuardContext,
): ResolvedPosition {
  const translation = context.language === 'en' ? '' : joinPassages(passages);
  const isUsable = translation && translation === joinPassages(guardProse(passages, context));
  return {
    text: isUsable ? translation : position.text,
    sourceIds: [],
    source: getSchoolSource(position),
  };
}

export function resolvePositions(
  draft: AnswerDraft,
  topic: FiqhTopic | undefined,
  context: GuardContext,
): Record<School, ResolvedPosition> {
  const emptyText = getNotice(
    draft.kind === 'fiqh' ? 'unknownPosition' : 'noRuling',
    context.language,
  );
  return mapSchools((school) => {
    if (topic) return resolveTopicPosition(topic.positions[school], draft.schools[school], context);
    const sentences = guardProse(draft.schools[school], context);
    return {
      text: joinPassages(sentences) || emptyText,
      sourceIds: sentences.flatMap(({ sourceIds }) => sourceIds),
      source: null,
    };
  });
}
