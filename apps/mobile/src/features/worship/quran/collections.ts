import type { CollectionDefinition } from '../../../database/collection-definition';

interface SurahProgressDocument {
  /** `number` as a string, because an RxDB primary key must be one. */
  id: string;
  number: number;
  completed: boolean;
  completedAt?: string;
}

export const surahProgressCollection: CollectionDefinition<SurahProgressDocument> = {
  name: 'surahProgress',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 3 },
      number: { type: 'integer', minimum: 1, maximum: 114 },
      completed: { type: 'boolean' },
      completedAt: { type: 'string', format: 'date-time' },
    },
    required: ['id', 'number', 'completed'],
  },
};

export const quranCollections = [surahProgressCollection];
