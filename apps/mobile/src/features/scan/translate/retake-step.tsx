import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../ports/photos';
import type { VisionOutcome } from '../../../ports/vision-service';
import { Notice, Screen } from '../../../ui';
import { PhotoPicker, PhotoPreview } from '../history';

interface RetakeStepProps {
  photo: Photo;
  outcome: VisionOutcome<never>;
  onPhotoSelected: (photo: Photo) => void;
}

export function RetakeStep({ photo, outcome, onPhotoSelected }: RetakeStepProps): ReactNode {
  const { t } = useTranslation('scan/translate');
  return (
    <Screen title={t('title')}>
      <PhotoPreview photo={photo} />
      {outcome.status === 'refused' ? (
        <Notice message={outcome.text || t('retake.refused')} />
      ) : (
        <Notice
          tone="warning"
          icon={ScanText}
          title={t('retake.title')}
          message={t('retake.message')}
        />
      )}
      <PhotoPicker onPhotoSelected={onPhotoSelected} />
    </Screen>
  );
}
