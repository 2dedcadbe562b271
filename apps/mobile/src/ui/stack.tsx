import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills,
  wraps,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fills ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactNode {
  return <Column {...stackProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
