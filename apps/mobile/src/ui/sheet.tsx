import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useDirection } from '../i18n/language-context';
import { IconButton } from './button';
import { Text } from './text';
import { useDoubleTapGuard } from './use-double-tap-guard';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  // A modal is a separate native root and does not inherit the app's direction.
  const direction = useDirection();
  const isBackdropGuarded = useDoubleTapGuard();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, direction }}>
          <Pressable
            aria-hidden
            accessible={false}
            disabled={isBackdropGuarded}
            onPress={onClose}
            style={[styles.backdrop, { marginTop: insets.top }]}
          />
          <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} color="textMuted" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{children}</View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  backdrop: { flexGrow: 1, minHeight: theme.spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.lg,
    borderTopRightRadius: theme.radius.lg,
    backgroundColor: theme.colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: theme.spacing.sm,
    paddingStart: theme.spacing.lg,
    paddingEnd: theme.spacing.xs,
  },
  content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
}));
