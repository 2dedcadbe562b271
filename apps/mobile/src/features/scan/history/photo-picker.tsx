import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import { Button, Column, Notice, useFailureToast } from '../../../ui';
import { usePhotoSelection } from './use-photo-selection';

/** Takes or picks a photo and crops it. Once the camera is denied, picking is the main action. */
export function PhotoPicker({
  onPhotoSelected,
}: {
  onPhotoSelected: (photo: Photo) => void;
}): ReactNode {
  const { t } = useTranslation(['scan/history', 'common']);
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const { state, selectPhoto } = usePhotoSelection(onPhotoSelected);
  const isSelecting = state.status === 'selecting';
  const isCameraDenied = state.status === 'denied' && state.source === 'camera';

  return (
    <Column gap="sm">
      {state.status === 'denied' && (
        <Notice
          tone="warning"
          icon={isCameraDenied ? CameraOff : ImageOff}
          message={t(`picker.denied.${state.source}`)}
        >
          <Button
            variant="plain"
            label={t('common:openSettings')}
            onPress={() => void system.openSettings().catch(showFailure)}
          />
        </Notice>
      )}
      {state.status === 'failed' && (
        <Notice tone="warning" icon={ImageOff} message={t('picker.failed')} />
      )}
      <Button
        variant={isCameraDenied ? 'secondary' : 'primary'}
        icon={Camera}
        label={t('picker.camera')}
        isDisabled={isSelecting}
        onPress={() => selectPhoto('camera')}
      />
      <Button
        variant={isCameraDenied ? 'primary' : 'secondary'}
        icon={Images}
        label={t('picker.library')}
        isDisabled={isSelecting}
        onPress={() => selectPhoto('library')}
      />
    </Column>
  );
}
