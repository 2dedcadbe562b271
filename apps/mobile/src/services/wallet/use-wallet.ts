import { useMemo } from 'react';
import { useCollection, useDatabase } from '../../database/database-context';
import { useLiveQuery } from '../../database/use-live-query';
import { WALLET_ID, walletCollection } from './collections';
import { EMPTY_WALLET, type Wallet } from './wallet';
import { createWalletRepository, type WalletRepository } from './wallet-repository';

export function useWalletRepository(): WalletRepository {
  const database = useDatabase();
  return useMemo(() => createWalletRepository(database), [database]);
}

/** The current wallet, or undefined while it loads. */
export function useWallet(): Wallet | undefined {
  const document = useLiveQuery(useCollection(walletCollection).findOne(WALLET_ID));
  return document === null ? EMPTY_WALLET : document;
}
