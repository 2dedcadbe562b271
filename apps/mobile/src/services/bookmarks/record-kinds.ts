import { z } from 'zod';
import { defineRecordKind } from '../../database/records';

export const MAX_BOOKMARK_NOTE_LENGTH = 2000;

const bookmarkSchema = z.object({
  type: z.enum(['verse', 'topic', 'supplication']),
  /** A verse's ref, such as "quran:2:255", or the ID of a topic or supplication. */
  targetId: z.string().min(1),
  note: z.string().max(MAX_BOOKMARK_NOTE_LENGTH).optional(),
  createdAt: z.iso.datetime(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkType = Bookmark['type'];

/** The ref is `${type}/${targetId}`. */
export const bookmarkKind = defineRecordKind({
  name: 'bookmark',
  schema: bookmarkSchema,
  mergeValues: (older, newer) => ({ ...newer, note: newer.note ?? older.note }),
});
