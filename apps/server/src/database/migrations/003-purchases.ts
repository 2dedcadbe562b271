// SKELETON (owner: wallet): declare your tables here; they become part of the Database type.
import type { Migration } from 'kysely';

export type PurchaseTables = Record<never, never>;

export const purchasesMigration: Migration = {
  up: () => Promise.resolve(),
};
