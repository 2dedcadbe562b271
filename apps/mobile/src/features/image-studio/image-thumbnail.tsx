import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDependencies } from '../../ports/dependencies';
import { Touchable } from '../../ui';
import type { GeneratedImage } from './collections';
import { useImageTitle } from './use-image-title';

export function ImageThumbnail({ image }: { image: GeneratedImage }): ReactNode {
  const router = useRouter();
  const { fileStore } = useDependencies();
  const title = useImageTitle(image);
  return (
    <Touchable
      aria-label={title}
      onPress={() => router.navigate(`/image-studio/${image.id}`)}
      style={styles.thumbnail}
    >
      <Image
        source={{ uri: fileStore.getUri(image.filePath) }}
        resizeMethod="resize"
        style={{ flex: 1 }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: {
    aspectRatio: 1,
    margin: theme.spacing.xs,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
