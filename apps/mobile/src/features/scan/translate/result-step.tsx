import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, Screen } from '../../../ui';
import { PhotoPreview } from '../history';
import { TranslationView } from './translation-view';
import { useSaveTranslation, type TranslatedPhoto } from './use-save-translation';

interface ResultStepProps extends TranslatedPhoto {
  onChangeLanguage: () => void;
  onScanAnother: () => void;
}

export function ResultStep({
  onChangeLanguage,
  onScanAnother,
  ...translatedPhoto
}: ResultStepProps): ReactNode {
  const { t } = useTranslation('scan/translate');
  const { status, saveTranslation } = useSaveTranslation(translatedPhoto);
  const { photo, language, translation } = translatedPhoto;

  const footer = (
    <>
      {status === 'saved' ? (
        <Notice tone="success" icon={Check} title={t('result.saved')} />
      ) : (
        <Button
          icon={Bookmark}
          label={t('result.save')}
          isLoading={status === 'saving'}
          onPress={saveTranslation}
        />
      )}
      <Button
        variant="plain"
        icon={Camera}
        label={t('result.scanAnother')}
        onPress={onScanAnother}
      />
    </>
  );
  return (
    <Screen
      title={t('result.title')}
      headerAction={
        <IconButton
          icon={Languages}
          label={t('result.changeLanguage')}
          onPress={onChangeLanguage}
        />
      }
      footer={footer}
    >
      <TranslationView translation={translation} language={language} />
      <PhotoPreview photo={photo} />
    </Screen>
  );
}
