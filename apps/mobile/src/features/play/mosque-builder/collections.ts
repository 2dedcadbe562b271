import { z } from 'zod';
import {
  selectLaterDocument,
  type CollectionDefinition,
} from '../../../database/collection-definition';
import { assignImportedPlots } from './assign-imported-plots';
import { cellSchema } from './cell-schema';
import { EMPTY_GRID, type MosqueGrid } from './mosque-grid';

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
  backupRules: {
    mergeDocuments: selectLaterDocument,
    resolveConflicts: async (mosques, collection) =>
      assignImportedPlots(mosques, await collection.find().exec()),
  },
  documentSchema: z.object({
    id: z.string(),
    name: z.string(),
    grid: z.array(cellSchema.nullable()).length(EMPTY_GRID.length),
    cityX: z.int().optional(),
    cityY: z.int().optional(),
    updatedAt: z.iso.datetime(),
  }),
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
