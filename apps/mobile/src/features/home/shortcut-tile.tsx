import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Text, Touchable, type ColorName } from '../../ui';

interface ShortcutTileProps {
  title: string;
  artwork: ReactNode;
  background: ColorName;
  onPress: () => void;
}

export function ShortcutTile({
  title,
  artwork,
  background,
  onPress,
}: ShortcutTileProps): ReactNode {
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.tile}>
      <View aria-hidden style={styles.artwork(background)}>
        <Svg width={56} height={56} viewBox="-40 -40 80 80">
          {artwork}
        </Svg>
      </View>
      <Text variant="caption" weight="medium" isCentered maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { flex: 1, gap: theme.spacing.xs },
  artwork: (background: ColorName) => ({
    alignItems: 'center',
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors[background],
  }),
}));
