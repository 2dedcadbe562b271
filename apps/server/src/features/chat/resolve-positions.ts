import type { SchoolSource } from '@companion/contracts/chat';
import { mapSchools, type School } from '@companion/contracts/school';
import { getSchoolSource, type Position } from '@companion/knowledge-base/position';
import type { Topic } from '@companion/knowledge-base/topic-schema';
import type { AnswerDraft, Passage } from './answer-draft';
import { getNotice } from './notices';
import { guardProse, joinPassages, type GuardContext } from './prose-guard';

interface ResolvedPosition extends Passage {
  source: SchoolSource | null;
}

/** A translation that is missing, or that the guard alters, gives way to the English text. */
function resolveTopicPosition(
  position: Position,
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
  topic: Topic | undefined,
  context: GuardContext,
): Record<School, ResolvedPosition> {
  const emptyText = getNotice(
    draft.kind === 'fiqh' ? 'unknownPosition' : 'noRuling',
    context.language,
  );
  return mapSchools((school) => {
    if (topic?.positions)
      return resolveTopicPosition(topic.positions[school], draft.schools[school], context);
    const sentences = guardProse(draft.schools[school], context);
    return {
      text: joinPassages(sentences) || emptyText,
      sourceIds: sentences.flatMap(({ sourceIds }) => sourceIds),
      source: null,
    };
  });
}
