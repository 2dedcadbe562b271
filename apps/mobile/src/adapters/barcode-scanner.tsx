import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScanner, ScannerViewProps } from '../ports/barcode-scanner';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'datamatrix', 'qr'],
};

function ScannerView({ isTorchOn, onBarcodeScanned, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // The reported type is unreliable: iOS calls a 12-digit UPC-A code "ean13".
      onBarcodeScanned={({ data }) => onBarcodeScanned(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createBarcodeScanner(): BarcodeScanner {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    ScannerView,
  };
}
