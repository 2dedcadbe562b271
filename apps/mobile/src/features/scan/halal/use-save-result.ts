import { useRouter } from 'expo-router';
import type { Photo } from '../../../ports/photos';
import { useScanRepository } from '../history';
import { createScanContent, type HalalResult } from './halal-result';

type SaveResult = (
  result: HalalResult,
  product?: { title?: string; photo?: Photo },
) => Promise<void>;

/** Saves a result to the history, under `barcode` if there is one, and opens it. */
export function useSaveResult(barcode?: string): SaveResult {
  const router = useRouter();
  const repository = useScanRepository();
  return async (result, product) => {
    const { id } = await repository.saveScan({
      ...product,
      kind: 'halal',
      barcode,
      ...createScanContent(result),
    });
    // Replaces the unknown-barcode screen, because the barcode now has a result.
    if (barcode) router.replace(`/halal/result/${id}`);
    else router.push(`/halal/result/${id}`);
  };
}
