import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../ports/dependencies';

/** Opens the route of a tapped notification. It requires a mounted navigator. */
export function useNotificationTaps(): void {
  const { notifications } = useDependencies();
  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route as Href)),
    [notifications],
  );
}
