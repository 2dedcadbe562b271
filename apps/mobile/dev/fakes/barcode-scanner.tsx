import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { BarcodeScanner, ScannerViewProps } from '../../src/ports/barcode-scanner';
import type { SimulatedDevice } from '../simulated-device';
import { SAMPLE_BARCODES } from './product-lookup';

const PACK_COLORS = ['#C9763F', '#D9AE4E', '#5D9C96'];
/** A camera reports a barcode on every frame that shows it. */
const CALLBACK_COUNT = 3;

/** A shelf of sample packs. Pressing one scans it. */
function ScannerView({ isTorchOn, onBarcodeScanned }: ScannerViewProps): ReactNode {
  function scanBarcode(barcode: string): void {
    for (let index = 0; index < CALLBACK_COUNT; index++) onBarcodeScanned(barcode);
  }

  return (
    <View
      testID={isTorchOn ? 'scanner-with-torch' : 'scanner'}
      style={[styles.shelf, { backgroundColor: isTorchOn ? '#7C8784' : '#36403F' }]}
    >
      {Object.entries(SAMPLE_BARCODES).map(([name, barcode], index) => (
        <Pressable
          key={name}
          role="button"
          aria-label={`Sample pack: ${name}`}
          onPress={() => scanBarcode(barcode)}
        >
          <Svg width={64} height={96}>
            <Rect width={64} height={96} rx={5} fill={PACK_COLORS[index]} />
            <Rect x={8} y={54} width={48} height={32} rx={2} fill="#FFFFFF" />
            <Path
              d="M13 70H51"
              stroke="#14282A"
              strokeWidth={22}
              strokeDasharray="2 1 1 2 3 1 1 1"
            />
          </Svg>
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeBarcodeScanner(device: SimulatedDevice): BarcodeScanner {
  const hasPermission = async (): Promise<boolean> => device.getState().isCameraAllowed;
  return { requestPermission: hasPermission, hasPermission, ScannerView };
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
