import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from './text';

export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={t('loading')} size={size} color={theme.colors.primary} />;
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      {message !== undefined && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.lg,
    padding: theme.spacing.xl,
  },
}));
