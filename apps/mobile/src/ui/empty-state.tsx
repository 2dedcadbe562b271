import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconGlyph } from './icon';
import { Rosette } from './rosette';
import { Column } from './stack';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** The actions that the user can take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Rosette icon={icon} />
      <Column gap="xs">
        <Text role="heading" variant="heading" scale={1.15} isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.lg,
    padding: theme.spacing.lg,
  },
}));
