import type { CollectionDefinition } from '../../../database/collection-definition';
import type { MosqueGrid } from './mosque-grid';

/** What the editor changes. */
export interface MosqueDesign {
  id: string;
  /** Empty until the user names the mosque. */
  name: string;
  grid: MosqueGrid;
}

export interface Mosque extends MosqueDesign {
  /** The mosque's plot. A draft has neither coordinate. */
  cityX?: number;
  cityY?: number;
  updatedAt: string;
}

export const mosqueCollection: CollectionDefinition<Mosque> = {
  name: 'mosques',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 36 },
      name: { type: 'string' },
      grid: { type: 'array' },
      cityX: { type: 'integer' },
      cityY: { type: 'integer' },
      updatedAt: { type: 'string', maxLength: 24 },
    },
    required: ['id', 'name', 'grid', 'updatedAt'],
    indexes: ['updatedAt'],
  },
};

export const mosqueBuilderCollections = [mosqueCollection];
