import { useLocalSearchParams, useRouter } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../database/use-live-query';
import { formatDate } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/language-context';
import { detectScriptLanguage } from '../../i18n/languages';
import { useDependencies } from '../../ports/dependencies';
import { ReportButton } from '../../services/requests';
import { useWalletRepository } from '../../services/wallet';
import {
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  Screen,
  Text,
  useFailureToast,
} from '../../ui';
import type { GeneratedImage } from './collections';
import { ImageActions } from './image-actions';
import { useGalleryRepository } from './use-gallery-repository';
import { useImageTitle } from './use-image-title';
import { ZoomableImage } from './zoomable-image';

function ImageView({ image }: { image: GeneratedImage }): ReactNode {
  const { fileStore } = useDependencies();
  return <ZoomableImage uri={fileStore.getUri(image.filePath)} label={useImageTitle(image)} />;
}

function ImageCaption({ image }: { image: GeneratedImage }): ReactNode {
  const language = useLanguage();
  const title = useImageTitle(image);
  return (
    <Row>
      <Column gap="none" align="flex-start" fills>
        <Text variant="label" language={detectScriptLanguage(title, language)} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(image.createdAt, language)}
        </Text>
      </Column>
      <ReportButton feature="image" sourceRefs={image.verseRef ? [image.verseRef] : []} />
    </Row>
  );
}

export function ImageScreen(): ReactNode {
  const { t } = useTranslation(['image-studio', 'common']);
  const { imageId } = useLocalSearchParams<{ imageId: string }>();
  const router = useRouter();
  const galleryRepository = useGalleryRepository();
  const walletRepository = useWalletRepository();
  const showFailure = useFailureToast();
  const image = useLiveQuery(galleryRepository.queryImage(imageId));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteImage(): Promise<void> {
    if (router.canGoBack()) router.back();
    // A hold that is still open would otherwise be refunded at the next launch.
    await walletRepository.settleHold(imageId);
    await galleryRepository.deleteImage(imageId);
  }

  if (!image) {
    return (
      <Screen title={t('gallery.title')}>
        {image === null ? (
          <EmptyState icon={ImageOff} title={t('viewer.missing')} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`styles.${image.style}`)}
      layout="bare"
      headerAction={
        <IconButton
          icon={Trash}
          label={t('viewer.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        <>
          <ImageCaption image={image} />
          <ImageActions image={image} />
        </>
      }
    >
      <ImageView image={image} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('viewer.deleteTitle')}
          message={t('viewer.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void deleteImage().catch(showFailure)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
