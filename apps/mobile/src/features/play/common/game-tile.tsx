import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Column, Row, Text } from '../../../ui';

export const TILE_ARTWORK_SIZE = { width: 180, height: 120 };

export interface GameTileProps {
  title: string;
  subtitle: string;
  route: Href;
  /** SVG content that fills `artworkSize`. */
  artwork: ReactNode;
  artworkSize?: { width: number; height: number };
  /** Drawn below the subtitle. */
  children?: ReactNode;
  /** What a screen reader speaks for `children`. */
  statusLabel?: string;
}

export function GameTile({
  title,
  subtitle,
  route,
  artwork,
  artworkSize: { width, height } = TILE_ARTWORK_SIZE,
  children,
  statusLabel,
}: GameTileProps): ReactNode {
  return (
    <Card
      isPadded={false}
      aria-label={title}
      aria-valuetext={statusLabel}
      accessibilityHint={subtitle}
      onPress={() => router.navigate(route)}
      style={styles.tile(width > TILE_ARTWORK_SIZE.width)}
    >
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          {artwork}
        </Svg>
      </View>
      <View style={styles.labels}>
        <Column gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        {children}
      </View>
    </Card>
  );
}

/** Lays out `GameTile`s two to a row. A wide tile, or one alone in its row, takes the full width. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" wraps>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (isWide: boolean) => ({ flexGrow: 1, flexBasis: isWide ? '100%' : '40%' }),
  labels: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 10,
  },
}));
