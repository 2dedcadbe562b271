// SKELETON (owner: corpus): declare your tables here; they become part of the Database type.
import type { Migration } from 'kysely';

export type CorpusTables = Record<never, never>;

export const corpusMigration: Migration = {
  up: () => Promise.resolve(),
};
