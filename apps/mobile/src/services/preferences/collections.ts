import type { CollectionDefinition } from '../../database/collection-definition';

/** One document per setting, so that features add settings without a schema migration. */
export interface SettingDocument {
  key: string;
  json: string;
}

export const settingCollection: CollectionDefinition<SettingDocument> = {
  name: 'settings',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'key',
    properties: { key: { type: 'string', maxLength: 64 }, json: { type: 'string' } },
    required: ['key', 'json'],
  },
};

export const preferencesCollections = [settingCollection];
