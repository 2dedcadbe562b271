import { getCollection } from '../database/collection-definition';
import { createDatabase } from '../database/create-database';
import { pendingRestoreSetting } from '../features/settings/backup';
import type { Dependencies } from '../ports/dependencies';
import { saveSetting } from '../services/preferences';
import { createWalletRepository } from '../services/wallet';
import { WALLET_ID, walletCollection } from '../services/wallet/collections';
import { walletSchema, type Wallet } from '../services/wallet/wallet';
import { openDatabase } from './open-database';

/** What follows the replacement of a corrupt database. */
export type RecoveryChoice = 'restore_backup' | 'start_afresh';

/** No backup holds the gems, so they are copied whenever the corruption has spared their table. */
async function readWalletFromCorruptDatabase(dependencies: Dependencies): Promise<Wallet> {
  const database = await createDatabase(dependencies, [walletCollection]);
  try {
    return walletSchema.parse(await createWalletRepository(database).getWallet());
  } finally {
    await database.close();
  }
}

/** Keeps the corrupt file under another name. The database must be closed. */
export async function replaceCorruptDatabase(
  dependencies: Dependencies,
  choice: RecoveryChoice,
): Promise<void> {
  const wallet = await readWalletFromCorruptDatabase(dependencies).catch(() => undefined);
  await dependencies.databaseStorage.quarantineFiles();

  const database = await openDatabase(dependencies);
  if (wallet) await getCollection(database, walletCollection).insert({ ...wallet, id: WALLET_ID });
  if (choice === 'restore_backup') await saveSetting(database, pendingRestoreSetting, 'requested');
  await database.close();
}
