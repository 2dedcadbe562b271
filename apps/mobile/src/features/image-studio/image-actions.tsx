import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies';
import { Button, Notice, Row, useFailureToast, useToast } from '../../ui';
import type { GeneratedImage } from './collections';
import { getFileFormat } from './gallery-repository';

export function ImageActions({ image }: { image: GeneratedImage }): ReactNode {
  const { t } = useTranslation(['image-studio', 'common']);
  const { fileStore, photoLibrary, sharing, system } = useDependencies();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'saved' | 'denied'>('idle');
  const uri = fileStore.getUri(image.filePath);

  async function saveToPhotos(): Promise<void> {
    setSaveStatus('saving');
    try {
      const status = await photoLibrary.saveImage(uri);
      setSaveStatus(status);
      if (status === 'saved') showToast(t('viewer.saved'));
    } catch (error) {
      setSaveStatus('idle');
      showFailure(error);
    }
  }

  function shareImage(): void {
    sharing.shareFile(uri, getFileFormat(image.style).mimeType).catch(showFailure);
  }

  return (
    <>
      {saveStatus === 'denied' && (
        <Notice tone="warning" message={t('viewer.saveDenied')}>
          <Button
            label={t('common:openSettings')}
            onPress={() => void system.openSettings().catch(showFailure)}
          />
        </Notice>
      )}
      <Row gap="sm" wraps>
        <Button
          variant="secondary"
          icon={Download}
          label={t('viewer.save')}
          isLoading={saveStatus === 'saving'}
          onPress={() => void saveToPhotos()}
          style={{ flexGrow: 1 }}
        />
        <Button
          icon={Share2}
          label={t('common:share')}
          onPress={shareImage}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
}
