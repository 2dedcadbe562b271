import { useRouter } from 'expo-router';
import type { Photo } from '../../../ports/photos';
import { useScanRepository } from '../history';
import { createScanContent, type HalalResult } from './halal-result';

type SaveResult = (
  result: HalalResult,
  product?: { title?: string; photo?: Photo },
) => Promise<void>;

/**
 * Saves a result to the history, under `barcode` if there is one, and opens it. A rescan keeps the
 * product's name and the manufacturer's answer.
 */
export function useSaveResult(barcode?: string): SaveResult {
  const router = useRouter();
  const repository = useScanRepository();
  return async (result, product) => {
    const previousScan = barcode ? await repository.findScanByBarcode(barcode) : undefined;
    const manufacturerAnswer =
      previousScan?.kind === 'halal' ? previousScan.details.manufacturerAnswer : undefined;
    const { id } = await repository.saveScan({
      kind: 'halal',
      barcode,
      title: previousScan?.title ?? product?.title,
      photo: product?.photo,
      ...createScanContent({ ...result, manufacturerAnswer }),
    });
    // Replaces the unknown-barcode screen, because the barcode now has a result.
    if (barcode) router.replace(`/halal/result/${id}`);
    else router.push(`/halal/result/${id}`);
  };
}
