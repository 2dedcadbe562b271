import { z } from 'zod';
import type { CollectionDefinition } from '../collection-definition';

const MAX_KIND_LENGTH = 63;
const MAX_REF_LENGTH = 448;

const recordDocumentSchema = z.object({
  id: z.string(),
  kind: z.string().max(MAX_KIND_LENGTH),
  ref: z.string().max(MAX_REF_LENGTH),
  /** The version of `kind` that wrote `value`. */
  version: z.int().min(0),
  value: z.unknown(),
  updatedAt: z.iso.datetime(),
});
export type RecordDocument = z.infer<typeof recordDocumentSchema>;

export function getRecordId(kindName: string, ref: string): string {
  return `${kindName}:${ref}`;
}

/** The small records of every feature share one collection, because RxDB opens at most 13. */
export const recordCollection: CollectionDefinition<RecordDocument> = {
  name: 'records',
  documentSchema: recordDocumentSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: MAX_KIND_LENGTH + 1 + MAX_REF_LENGTH },
      kind: { type: 'string', maxLength: MAX_KIND_LENGTH },
      ref: { type: 'string', maxLength: MAX_REF_LENGTH },
      version: { type: 'integer' },
      value: {},
      updatedAt: { type: 'string', format: 'date-time' },
    },
    required: ['id', 'kind', 'ref', 'version', 'updatedAt'],
    indexes: [['kind', 'ref']],
  },
};
