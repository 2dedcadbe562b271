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

/** Creates version 0 of a record from data that release 1.0.0 stored elsewhere. */
export function createMigratedRecord(
  record: Pick<RecordDocument, 'kind' | 'ref' | 'value' | 'updatedAt'>,
): RecordDocument {
  return { ...record, id: getRecordId(record.kind, record.ref), version: 0 };
}

/** The small records of every feature share one collection, because RxDB opens at most 13. */
export const recordCollection: CollectionDefinition<RecordDocument> = {
  name: 'records',
  documentSchema: recordDocumentSchema,
  // Backup adds the rules of each record kind.
  backupRules: {},
  mergedCollections: {
    affirmationStates: ({
      id,
      isFavourite,
      updatedAt,
    }: {
      id: string;
      isFavourite: boolean;
      updatedAt: string;
    }) =>
      isFavourite
        ? [createMigratedRecord({ kind: 'favouriteAffirmation', ref: id, value: {}, updatedAt })]
        : [],
    surahProgress: ({ id, completedAt }: { id: string; completedAt?: string }) =>
      completedAt
        ? [
            createMigratedRecord({
              kind: 'completedSurah',
              ref: id,
              value: {},
              updatedAt: completedAt,
            }),
          ]
        : [],
    storyProgress: ({
      storyId,
      page,
      finished,
      updatedAt,
    }: {
      storyId: string;
      page: number;
      finished: boolean;
      updatedAt: string;
    }) => [
      createMigratedRecord({
        kind: 'storyProgress',
        ref: storyId,
        value: { page, finished },
        updatedAt,
      }),
    ],
  },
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
