import type { RxDatabase } from 'rxdb';
import { getCollection } from '../src/database/collection-definition';
import { WALLET_ID, walletCollection } from '../src/services/wallet/collections';
import { getLocalDate } from '../src/services/wallet/local-date';
import { EMPTY_WALLET, type Wallet } from '../src/services/wallet/wallet';

/** Saves a wallet that has already received today's grant, so that `gems` is the balance shown. */
export async function seedWallet(database: RxDatabase, wallet: Partial<Wallet>): Promise<void> {
  await getCollection(database, walletCollection).upsert({
    ...EMPTY_WALLET,
    grantedDates: [getLocalDate()],
    ...wallet,
    id: WALLET_ID,
  });
}
