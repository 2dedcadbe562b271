import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { AnswerRequestsProvider } from '../features/ask/conversation/answer-requests';
import { ChildRouteGuard } from '../features/settings/parent-gate';
import { Text } from '../ui';
import { useNotificationTaps } from './use-notification-taps';

function renderHeaderTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {children}
    </Text>
  );
}

export function MainLayout(): ReactNode {
  const { theme } = useUnistyles();
  useNotificationTaps();
  return (
    <AnswerRequestsProvider>
      <Stack
        screenLayout={({ route, children }) => (
          <ChildRouteGuard routeName={route.name}>{children}</ChildRouteGuard>
        )}
        screenOptions={{
          title: '',
          headerTitle: renderHeaderTitle,
          headerTitleAlign: 'center',
          headerTintColor: theme.colors.primary,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </AnswerRequestsProvider>
  );
}
