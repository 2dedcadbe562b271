import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Photo } from '../../../ports/photos';
import { IconButton, Row, Sheet } from '../../../ui';
import { PhotoPicker } from '../../scan/history';

export function AttachPhotoButton({
  onPhotoSelected,
}: {
  onPhotoSelected: (photo: Photo) => void;
}): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const [isPicking, setIsPicking] = useState(false);

  function handlePhotoSelected(photo: Photo): void {
    setIsPicking(false);
    onPhotoSelected(photo);
  }

  return (
    <>
      <IconButton
        variant="secondary"
        icon={Camera}
        label={t('photo.attach')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('photo.attach')} onClose={() => setIsPicking(false)}>
          <PhotoPicker onPhotoSelected={handlePhotoSelected} />
        </Sheet>
      )}
    </>
  );
}

export function AttachedPhoto({
  photo,
  onRemove,
}: {
  photo: Photo;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photo.base64}` }), [photo]);
  return (
    <Row gap="none">
      <Image source={source} alt={t('photo.attached')} style={styles.thumbnail} />
      <IconButton icon={X} color="textMuted" label={t('photo.remove')} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: {
    width: 88,
    height: 64,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));
