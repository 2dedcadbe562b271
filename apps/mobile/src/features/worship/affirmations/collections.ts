import type { CollectionDefinition } from '../../../database/collection-definition';

/** The user's state for one bundled affirmation, which has the same `id`. */
interface AffirmationStateDocument {
  id: string;
  isFavourite: boolean;
  updatedAt: string;
}

export const affirmationStateCollection: CollectionDefinition<AffirmationStateDocument> = {
  name: 'affirmationStates',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 64 },
      isFavourite: { type: 'boolean' },
      updatedAt: { type: 'string', format: 'date-time' },
    },
    required: ['id', 'isFavourite', 'updatedAt'],
  },
};

export const affirmationsCollections = [affirmationStateCollection];
