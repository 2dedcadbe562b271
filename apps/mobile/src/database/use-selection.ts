import { useCallback, useSyncExternalStore } from 'react';
import type { BehaviorSubject } from 'rxjs';

/** Re-renders only when the result of `select` changes. An error of `store` reaches the error boundary. */
export function useSelection<State, Selection>(
  store: BehaviorSubject<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = store.subscribe({ next: onChange, error: onChange });
      return () => subscription.unsubscribe();
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getValue()));
}
