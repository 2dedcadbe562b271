import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';

interface LiveQuery<Result> {
  $: Observable<Result>;
}

type QueryOutcome<Result> = { query: LiveQuery<Result> } & ({ result: Result } | { error: Error });

/**
 * Returns the current result of an RxDB query, or undefined while it loads. RxDB returns the same
 * object for equal queries, so `query` needs no memoization. A failed read reaches the error boundary.
 */
export function useLiveQuery<Result>(query: LiveQuery<Result>): Result | undefined {
  const [emission, setEmission] = useState<QueryOutcome<Result>>();

  useEffect(() => {
    const subscription = query.$.subscribe({
      next: (result) => setEmission({ query, result }),
      error: (error: Error) => setEmission({ query, error }),
    });
    return () => subscription.unsubscribe();
  }, [query]);

  if (emission?.query !== query) return undefined;
  if ('error' in emission) throw emission.error;
  return emission.result;
}
