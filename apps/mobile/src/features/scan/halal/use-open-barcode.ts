import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import { useFailureToast } from '../../../ui';
import { useScanRepository } from '../history';

/**
 * Opens the saved result of a normalized barcode, or the screen that asks for its label. The
 * camera reports a barcode many times, so further calls are ignored until the screen is back in focus.
 */
export function useOpenBarcode(): (barcode: string) => void {
  const router = useRouter();
  const repository = useScanRepository();
  const { haptics } = useDependencies();
  const showFailure = useFailureToast();
  const isOpeningRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isOpeningRef.current = false;
    }, []),
  );

  return (barcode) => {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    haptics.playEffect('impact');
    repository.findScanByBarcode(barcode).then(
      (scan) => router.push(scan ? `/halal/result/${scan.id}` : `/halal/product/${barcode}`),
      (error: unknown) => {
        isOpeningRef.current = false;
        showFailure(error);
      },
    );
  };
}
