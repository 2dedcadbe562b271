import { z } from 'zod';
import type { CollectionDefinition } from '../../database/collection-definition';

/** One document per setting, so that features add settings without a schema migration. */
const settingDocumentSchema = z.object({ key: z.string().max(64), json: z.string() });
export type SettingDocument = z.infer<typeof settingDocumentSchema>;

export const settingCollection: CollectionDefinition<SettingDocument> = {
  name: 'settings',
  documentSchema: settingDocumentSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'key',
    properties: { key: { type: 'string', maxLength: 64 }, json: { type: 'string' } },
    required: ['key', 'json'],
  },
};
