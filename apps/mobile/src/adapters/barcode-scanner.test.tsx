import { render } from '@testing-library/react-native';
import { CameraView, type BarcodeScanningResult, type CameraViewProps } from 'expo-camera';
import type { ScannerViewProps } from '../ports/barcode-scanner';
import { createBarcodeScanner } from './barcode-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: jest.fn(() => null),
}));

function renderScanner(props: Partial<ScannerViewProps> = {}) {
  const { ScannerView } = createBarcodeScanner();
  render(
    <ScannerView isTorchOn={false} onBarcodeScanned={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
}

describe('createBarcodeScanner', () => {
  it('reports a denied permission', async () => {
    expect(await createBarcodeScanner().requestPermission()).toBe(false);
  });

  it('scans only the codes that can hold a product number', () => {
    expect(renderScanner().barcodeScannerSettings?.barcodeTypes).toEqual([
      'ean13',
      'ean8',
      'upc_a',
      'upc_e',
      'datamatrix',
      'qr',
    ]);
  });

  it('switches the torch on', () => {
    expect(renderScanner({ isTorchOn: true }).enableTorch).toBe(true);
  });

  it.each([
    ['iOS', 'ean13'],
    ['Android', 'upc_a'],
  ])('passes on a UPC-A code as %s reports it', (_, type) => {
    const onBarcodeScanned = jest.fn();
    const event = { type, data: '042100005264' } as BarcodeScanningResult;

    renderScanner({ onBarcodeScanned }).onBarcodeScanned?.(event);

    expect(onBarcodeScanned).toHaveBeenCalledWith('042100005264');
  });
});
