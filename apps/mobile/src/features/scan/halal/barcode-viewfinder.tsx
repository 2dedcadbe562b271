import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Column, IconButton, Notice, Text, useFailureToast } from '../../../ui';
import { useIsScreenActive } from '../../../ui/use-is-screen-active';
import { normalizeBarcode } from './normalize-barcode';
import { useCameraPermission } from './use-camera-permission';

const CORNERS_PATH =
  'M2 32V14Q2 2 14 2H32M228 2H246Q258 2 258 14V32M258 118V136Q258 148 246 148H228M32 148H14Q2 148 2 136V118';

export function BarcodeViewfinder({
  onBarcode,
}: {
  onBarcode: (barcode: string) => void;
}): ReactNode {
  const { t } = useTranslation(['scan/halal', 'common']);
  const { theme } = useUnistyles();
  const { barcodeScanner, system } = useDependencies();
  const showFailure = useFailureToast();
  const isActive = useIsScreenActive();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleBarcodeScanned(data: string): void {
    const barcode = normalizeBarcode(data);
    if (barcode) onBarcode(barcode);
  }

  if (isGranted === false) {
    return (
      <Notice tone="warning" icon={CameraOff} message={t('barcode.cameraDenied')}>
        <Button
          variant="plain"
          label={t('common:openSettings')}
          onPress={() => void system.openSettings().catch(showFailure)}
        />
      </Notice>
    );
  }
  if (hasFailed) {
    return (
      <Notice tone="warning" icon={CameraOff} message={t('barcode.cameraFailed')}>
        <Button variant="plain" label={t('common:retry')} onPress={() => setHasFailed(false)} />
      </Notice>
    );
  }
  return (
    <View style={styles.frame}>
      {isGranted && isActive && (
        <barcodeScanner.ScannerView
          isTorchOn={isTorchOn}
          onBarcodeScanned={handleBarcodeScanned}
          onError={() => setHasFailed(true)}
        />
      )}
      <View aria-hidden pointerEvents="none" style={styles.target}>
        <Svg width={260} height={150}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={theme.colors.ornament}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hintBar}>
        <Column fills>
          <Text variant="label" color="onHero">
            {t('barcode.hint')}
          </Text>
        </Column>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          label={t('barcode.torch')}
          icon={isTorchOn ? Flashlight : FlashlightOff}
          color={isTorchOn ? 'ornament' : 'onHero'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.hero,
    overflow: 'hidden',
  },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  hintBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    paddingStart: theme.spacing.lg,
    paddingEnd: theme.spacing.xs,
    backgroundColor: theme.colors.scrim,
  },
}));
