import { useMemo } from 'react';
import { useDatabase } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { useDependencies } from '../../../ports/dependencies';
import type { Scan } from './collections';
import { createScanRepository, type ScanRepository } from './scan-repository';

export function useScanRepository(): ScanRepository {
  const database = useDatabase();
  const { fileStore, cryptography } = useDependencies();
  return useMemo(
    () => createScanRepository(database, fileStore, cryptography),
    [database, fileStore, cryptography],
  );
}

/** Returns undefined while loading, and null when the scan does not exist. */
export function useScan(id: string): Scan | null | undefined {
  const document = useLiveQuery(useScanRepository().queryScan(id));
  return useMemo(() => (document ? document.toMutableJSON() : document), [document]);
}
