import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../ports/dependencies';

/** Keeps the display on while the calling screen has focus. */
export function useKeepScreenAwake(isEnabled = true): void {
  const { keepAwake } = useDependencies();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [isActive, keepAwake]);
}
