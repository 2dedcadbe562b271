import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import type { Scan } from './collections';

export function PhotoPreview({ photo }: { photo: Photo }): ReactNode {
  const uri = useMemo(() => `data:image/jpeg;base64,${photo.base64}`, [photo]);
  return <PhotoFrame uri={uri} />;
}

/** Renders nothing for a scan without a photo. */
export function ScanPhoto({ scan }: { scan: Scan }): ReactNode {
  const { fileStore } = useDependencies();
  return scan.imagePath !== undefined && <PhotoFrame uri={fileStore.getUri(scan.imagePath)} />;
}

function PhotoFrame({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('scan/history');
  return (
    <View style={styles.frame}>
      <Image source={{ uri }} alt={t('photo')} resizeMode="contain" style={{ flex: 1 }} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    height: 220,
    padding: theme.spacing.sm,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
