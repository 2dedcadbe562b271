import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode, DataMatrix or QR code is in view, with its raw content. */
  onBarcodeScanned: (data: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScanner {
  /** Shows the system prompt when the system allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent with the rear camera's image. The camera runs while this is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
