import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, TOUCH_TARGET_SIZE, Touchable } from '../../ui';
import { useIsChildMode } from '../parent-gate';
import { GemIcon } from './gem-icon';
import { useWallet } from './use-wallet';

/** The balance as a pill that opens the store. */
export function GemBalance(): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const router = useRouter();
  const wallet = useWallet();
  const isChildMode = useIsChildMode();
  if (!wallet || isChildMode) return null;

  return (
    <Touchable
      aria-label={t('common:gems', { count: wallet.gems })}
      accessibilityHint={t('opensStore')}
      onPress={() => router.navigate('/store')}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <GemIcon size={20} />
        <Text variant="label" language="en" maxFontSizeMultiplier={1.3}>
          {wallet.gems}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
