import { createHash } from 'node:crypto';
import { getEnglishText, listBodyTexts, type Topic } from '@companion/knowledge-base/topic-schema';

/** A translation records this hash of its English text, so that a later edit marks it as stale. */
export function computeSourceHash(englishText: string): string {
  return createHash('sha256').update(englishText).digest('hex').slice(0, 8);
}

export function computeTopicHash(topic: Topic): string {
  const text = getEnglishText(topic);
  return computeSourceHash([text.title, ...text.questions, ...listBodyTexts(text)].join('\n'));
}
