import type { Coordinates } from '@companion/prayer/geodesy';
import { roundBearing } from '@companion/prayer/qibla-bearing';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CompassIcon from 'lucide-react-native/icons/compass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Card, Chip, Column, Notice, Row, Text, useFailureToast } from '../../../ui';
import { CameraView } from './camera-view';
import { CompassDial } from './compass-dial';
import { CompassNotice } from './compass-notice';
import { GuidanceLabel } from './guidance-label';
import { NoCompassNotice } from './no-compass-notice';
import { useCompass } from './use-compass';

type CameraStatus = 'off' | 'on' | 'denied' | 'failed';

interface QiblaFinderProps {
  coordinates: Coordinates;
  bearing: number;
  distanceKm: number;
}

function roundDistance(kilometers: number): number {
  return Number(kilometers.toFixed(kilometers < 10 ? 1 : 0));
}

function Measurement({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Column accessible gap="none" fills>
      <Text variant="title" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {caption}
      </Text>
    </Column>
  );
}

export function QiblaFinder({ coordinates, bearing, distanceKm }: QiblaFinderProps): ReactNode {
  const { t } = useTranslation(['worship/qibla', 'common']);
  const { cameraPreview, system } = useDependencies();
  const showFailure = useFailureToast();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('off');
  const mode = cameraStatus === 'on' ? 'camera' : 'dial';
  const compass = useCompass(coordinates, mode);

  function startCamera(): void {
    cameraPreview.requestPermission().then(
      (isAllowed) => setCameraStatus(isAllowed ? 'on' : 'denied'),
      () => setCameraStatus('failed'),
    );
  }

  return (
    <>
      {compass.hasSensor && (
        <Row role="radiogroup" gap="sm">
          <Chip
            icon={CompassIcon}
            label={t('modes.dial')}
            isSelected={mode === 'dial'}
            onPress={() => setCameraStatus('off')}
          />
          <Chip
            icon={Camera}
            label={t('modes.camera')}
            isSelected={mode === 'camera'}
            onPress={startCamera}
          />
        </Row>
      )}
      {cameraStatus === 'failed' && (
        <Notice tone="warning" icon={CameraOff} message={t('camera.failed')} />
      )}
      {cameraStatus === 'denied' && (
        <Notice tone="warning" icon={CameraOff} message={t('camera.denied')}>
          <Button
            variant="plain"
            label={t('common:openSettings')}
            onPress={() => void system.openSettings().catch(showFailure)}
          />
        </Notice>
      )}
      {compass.hasSensor ? (
        <CompassNotice compass={compass} />
      ) : (
        <NoCompassNotice coordinates={coordinates} bearing={bearing} />
      )}
      {mode === 'camera' ? (
        <CameraView compass={compass} onError={() => setCameraStatus('failed')} />
      ) : (
        <CompassDial
          bearing={bearing}
          heading={compass.heading}
          isAligned={compass.guidance === 'aligned'}
        />
      )}
      {compass.hasSensor && (
        <Column gap="xs">
          <GuidanceLabel instruction={compass.arrowDirection ?? compass.guidance ?? 'waiting'} />
          {compass.guidance && compass.isAccurate === undefined && (
            <Text variant="caption" weight="medium" color="warning" isCentered>
              {t('unknownAccuracy')}
            </Text>
          )}
          <Text variant="caption" color="textMuted" isCentered>
            {t(`hints.${mode}`)}
          </Text>
        </Column>
      )}
      <Card>
        <Row align="flex-start">
          <Measurement
            value={t('bearing', { degrees: roundBearing(bearing) })}
            caption={t('bearingCaption')}
          />
          <Measurement
            value={t('distance', { kilometers: roundDistance(distanceKm) })}
            caption={t('distanceCaption')}
          />
        </Row>
      </Card>
    </>
  );
}
