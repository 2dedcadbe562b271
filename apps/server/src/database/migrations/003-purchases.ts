import { sql, type Migration } from 'kysely';

export interface PurchaseTables {
  /** Has no date and no value that two rows share, so that no two purchases can be linked. */
  redeemed_transactions: {
    /** HMAC(transaction ID) */
    transaction_hash: string;
    /** HMAC(transaction ID, install ID) */
    redemption_hash: string;
  };
}

export const purchasesMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE redeemed_transactions (
        transaction_hash text PRIMARY KEY,
        redemption_hash text NOT NULL
      )
    `.execute(database);
  },
};
