import type { Answer, Positions } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import { SCHOOLS } from '@companion/contracts/school';

/** The schools' positions on one topic, or those that a model wrote without a topic. */
export interface PositionGroup extends Positions {
  title: string | null;
  isAgreed: boolean;
  /** English for a topic that has no translation into the answer's language. */
  language: Language;
}

function isEnglish({ schools, schoolSources }: Positions): boolean {
  return SCHOOLS.some((school) => schoolSources[school]?.englishText === schools[school]);
}

/** Leaves out each group that has no position. An answer of the first release has no `topics`. */
export function listPositionGroups(answer: Answer): PositionGroup[] {
  if (answer.isOutsideFiqh) return [];
  const hasPosition = ({ schools }: Positions): boolean => Object.values(schools).some(Boolean);
  const { schools, schoolSources, topics } = answer;
  const title = topics ? null : answer.topicTitle;
  const groups = topics?.some(hasPosition)
    ? topics
    : [{ schools, schoolSources, title, isAgreed: false }];
  return groups
    .filter(hasPosition)
    .map((group) => ({ ...group, language: isEnglish(group) ? 'en' : answer.language }));
}

export function hasCitedPosition(groups: PositionGroup[]): boolean {
  return groups.some(({ schoolSources }) => Object.values(schoolSources).some(Boolean));
}
