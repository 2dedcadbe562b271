import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './text';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext<(message: string) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { marginTop: insets.top }]}>
          <Text variant="label" color="background" isCentered>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): (message: string) => void {
  return use(ToastContext);
}

/** Returns a rejection handler that tells the user that a local action, such as a save, failed. */
export function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (error) => {
      console.warn(error);
      showToast(t('actionFailed'));
    },
    [showToast, t],
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    position: 'absolute',
    top: 64,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.text,
    pointerEvents: 'none',
  },
}));
