import type { RxDatabase } from 'rxdb/plugins/core';
import type { Dependencies } from '../ports/dependencies';
import { createWalletRepository } from '../services/wallet';
import type { PurchaseClaim } from '../services/wallet/wallet';
import { openDatabase } from './open-database';

/** Journals the claims of paid, uncredited purchases, which are the only data that is retained. */
export async function beginDeletion(
  { deletionJournal }: Dependencies,
  database: RxDatabase,
): Promise<void> {
  const { purchaseClaims } = await createWalletRepository(database).getWallet();
  await deletionJournal.writeEntry(JSON.stringify(purchaseClaims));
}

/** Does nothing unless a deletion has begun. Every step is safe to repeat. The database must be closed. */
export async function completeDeletion(dependencies: Dependencies): Promise<void> {
  const journalEntry = dependencies.deletionJournal.readEntry();
  if (journalEntry === undefined) return;

  await dependencies.databaseStorage.eraseAll();
  await dependencies.notifications.cancelAll();
  await dependencies.downloadStore.deleteAll();
  await dependencies.fileStore.deleteAll();
  await dependencies.photos.deleteTemporaryFiles();
  dependencies.installIdentity.resetInstallId();

  const database = await openDatabase(dependencies);
  for (const claim of JSON.parse(journalEntry) as PurchaseClaim[]) {
    await createWalletRepository(database).addPurchaseClaim(claim);
  }
  await database.close();
  dependencies.deletionJournal.deleteEntry();
}
