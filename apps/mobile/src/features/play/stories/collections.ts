import type { CollectionDefinition } from '../../../database/collection-definition';

export interface StoryProgress {
  storyId: string;
  /** The index of the page at which the story opens. */
  page: number;
  /** Stays true when the story is read again. */
  finished: boolean;
  updatedAt: string;
}

export const storyProgressCollection: CollectionDefinition<StoryProgress> = {
  name: 'storyProgress',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'storyId',
    properties: {
      storyId: { type: 'string', maxLength: 32 },
      page: { type: 'integer', minimum: 0 },
      finished: { type: 'boolean' },
      updatedAt: { type: 'string', format: 'date-time' },
    },
    required: ['storyId', 'page', 'finished', 'updatedAt'],
  },
};

export const storiesCollections = [storyProgressCollection];
