import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as artwork or list rows. */
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, style, ...viewProps }: CardProps): ReactNode {
  const cardStyle = [styles.card(isPadded), style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create((theme) => ({
  card: (isPadded: boolean) => ({
    padding: isPadded ? theme.spacing.lg : 0,
    gap: isPadded ? theme.spacing.md : 0,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    overflow: 'hidden',
  }),
}));
