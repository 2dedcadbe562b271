import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Puzzle from 'lucide-react-native/icons/puzzle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ChildTabGuard } from '../features/settings/parent-gate';
import { RecitationBar } from '../features/worship/quran';
import { isChildRoute, useIsChildMode } from '../services/parent-gate';
import { Icon, Text, Touchable } from '../ui';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: House },
  { routeName: 'ask', labelKey: 'tabs.ask', icon: MessageCircle },
  { routeName: 'scan', labelKey: 'tabs.scan', icon: ScanLine },
  { routeName: 'play', labelKey: 'tabs.play', icon: Puzzle },
  { routeName: 'me', labelKey: 'tabs.me', icon: UserRound },
] as const;

const CHILD_TABS = TABS.filter(({ routeName }) => routeName === 'index' || isChildRoute(routeName));

/** Grows with its labels; the stock bar has a fixed height that clips Nastaliq. */
function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabs = useIsChildMode() ? CHILD_TABS : TABS;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={styles.indicator(isSelected)}>
              <Icon icon={icon} color={color} />
            </View>
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A deep link opens above Home, which then need not render until the user goes back to it. */
function LazyTabContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused && children;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <LazyTabContent>
          <ChildTabGuard routeName={route.name}>{children}</ChildTabGuard>
        </LazyTabContent>
      )}
      tabBar={(props) => (
        <>
          <RecitationBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: theme.spacing.sm, paddingBottom: 6 },
  indicator: (isSelected: boolean) => ({
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.md,
    backgroundColor: isSelected ? theme.colors.primarySoft : theme.colors.surface,
  }),
}));
