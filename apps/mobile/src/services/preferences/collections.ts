import { z } from 'zod';
import type { CollectionDefinition } from '../../database/collection-definition';

/** Device settings that were released before their keys had a prefix. */
const UNPREFIXED_DEVICE_KEYS = ['consentedProvider', 'narrationVoice', 'onboarded'];

function isDeviceSetting(key: string): boolean {
  return key.startsWith('device.') || UNPREFIXED_DEVICE_KEYS.includes(key);
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** One document per setting, so that features add settings without a schema migration. */
const settingDocumentSchema = z.object({
  key: z.string().max(64),
  json: z.string().refine(isJson),
});
export type SettingDocument = z.infer<typeof settingDocumentSchema>;

export const settingCollection: CollectionDefinition<SettingDocument> = {
  name: 'settings',
  backupRules: { isIncluded: ({ key }) => !isDeviceSetting(key) },
  documentSchema: settingDocumentSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'key',
    properties: { key: { type: 'string', maxLength: 64 }, json: { type: 'string' } },
    required: ['key', 'json'],
  },
};
