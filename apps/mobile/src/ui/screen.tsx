import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './text';
import { spacing } from './theme/tokens';

interface ScreenBodyProps {
  /**
   * `scroll` pads and scrolls, `form` also scrolls the focused field clear of the keyboard, `fixed`
   * only pads, and `bare` leaves padding and scrolling to a virtualized list.
   */
  layout?: 'scroll' | 'form' | 'fixed' | 'bare';
  children: ReactNode;
}

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
} as const;

function ScreenBody({
  layout = 'scroll',
  footerHeight = 0,
  children,
}: ScreenBodyProps & { footerHeight?: number }): ReactNode {
  if (layout === 'fixed' || layout === 'bare') {
    return <View style={[layout === 'fixed' && styles.content, styles.fill]}>{children}</View>;
  }
  const content = <View style={styles.content}>{children}</View>;
  if (layout === 'scroll') return <ScrollView {...SCROLL_PROPS}>{content}</ScrollView>;
  return (
    <KeyboardAwareScrollView {...SCROLL_PROPS} bottomOffset={footerHeight + spacing.xl}>
      {content}
    </KeyboardAwareScrollView>
  );
}

interface ScreenProps extends ScreenBodyProps {
  /** Without a title the screen has no header and starts below the status bar. */
  title?: string;
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen of the native stack. */
export function Screen({ title, headerAction, footer, ...bodyProps }: ScreenProps): ReactNode {
  const hasHeader = title !== undefined;
  // `automaticOffset` cannot measure a screen that is still being pushed, and then uses 0.
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen(hasHeader ? 0 : insets.top, insets.bottom)}>
      <Stack.Screen
        options={{
          title,
          headerShown: hasHeader,
          headerRight: headerAction ? () => headerAction : undefined,
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={{ flex: 1 }}
      >
        <ScreenBody {...bodyProps} footerHeight={footerHeight} />
        {footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The root screen of a tab, with a large title. The tab bar covers the bottom inset. */
export function TabScreen({ title, headerAction, footer, ...bodyProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top, 0)}>
      {title !== undefined && (
        <View style={styles.tabHeader}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {headerAction}
        </View>
      )}
      <ScreenBody {...bodyProps} />
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingBottom: number) => ({
    flex: 1,
    paddingTop,
    paddingBottom,
    backgroundColor: theme.colors.background,
  }),
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 60,
    gap: theme.spacing.md,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: theme.spacing.lg, padding: theme.spacing.lg },
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
}));
