import catalog from '../content/catalog.json';
import { storySchema, type Story } from './story-schema';

let stories: Story[] | undefined;

/** In the traditional order of the prophets. */
export function listStories(): readonly Story[] {
  stories ??= storySchema.array().parse(catalog);
  return stories;
}

export function findStory(storyId: string): Story | undefined {
  return listStories().find(({ id }) => id === storyId);
}
