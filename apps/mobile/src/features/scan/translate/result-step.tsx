import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, Screen } from '../../../ui';
import { PhotoPreview } from '../history';
import { LanguageSheet } from './language-sheet';
import { TranslationView } from './translation-view';
import { useSaveTranslation, type TranslatedPhoto } from './use-save-translation';

interface ResultStepProps {
  result: TranslatedPhoto;
  /** Receives the translation into another language. */
  onTranslated: (result: TranslatedPhoto) => void;
  onScanAnother: () => void;
}

export function ResultStep({ result, onTranslated, onScanAnother }: ResultStepProps): ReactNode {
  const { t } = useTranslation('scan/translate');
  const { status, saveTranslation } = useSaveTranslation(result);
  const { photo, language, translation } = result;
  const [isChangingLanguage, setIsChangingLanguage] = useState(false);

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
          onPress={() => setIsChangingLanguage(true)}
        />
      }
      footer={footer}
    >
      <TranslationView translation={translation} language={language} />
      <PhotoPreview photo={photo} />
      {isChangingLanguage && (
        <LanguageSheet
          result={result}
          onTranslated={onTranslated}
          onClose={() => setIsChangingLanguage(false)}
        />
      )}
    </Screen>
  );
}
