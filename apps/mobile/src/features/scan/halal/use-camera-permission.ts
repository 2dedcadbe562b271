import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';

/** Asks once, and notices a permission granted later in Settings. Undefined while the prompt is open. */
export function useCameraPermission(): boolean | undefined {
  const { barcodeScanner } = useDependencies();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const markDenied = (): void => setIsGranted(false);
    barcodeScanner.requestPermission().then(setIsGranted, markDenied);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') barcodeScanner.hasPermission().then(setIsGranted, markDenied);
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return isGranted;
}
