import content from '../content/questions.json';
import { storyQuestionSchema, type StoryQuestion } from './story-schema';

const CONTENT_BY_STORY_ID = new Map<string, unknown>(Object.entries(content));

/** Returns an empty array for an unknown `storyId`. */
export function loadStoryQuestions(storyId: string): StoryQuestion[] {
  return storyQuestionSchema.array().parse(CONTENT_BY_STORY_ID.get(storyId) ?? []);
}
