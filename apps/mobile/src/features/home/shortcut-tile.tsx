import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Card, StarPattern, Text, type ColorName } from '../../ui';

interface ShortcutTileProps {
  title: string;
  subtitle: string;
  route: Href;
  artwork: ReactNode;
  background: ColorName;
}

export function ShortcutTile({
  title,
  subtitle,
  route,
  artwork,
  background,
}: ShortcutTileProps): ReactNode {
  return (
    <Card
      isPadded={false}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => router.push(route)}
      style={styles.tile}
    >
      <View aria-hidden style={styles.artwork(background)}>
        <StarPattern opacity={0.2} />
        <View>
          <Svg width={80} height={80} viewBox="-40 -40 80 80">
            {artwork}
          </Svg>
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { flex: 1 },
  artwork: (background: ColorName) => ({
    alignItems: 'center',
    padding: theme.spacing.xs,
    backgroundColor: theme.colors[background],
  }),
  labels: { paddingHorizontal: theme.spacing.md, paddingVertical: 10 },
}));
