import { useEffect, useMemo, useState } from 'react';
import { useDependencies } from '../../ports/dependencies';

export type ContentState<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined; retry: () => void }
  | { status: 'ready'; value: Value };

const LOADING = { status: 'loading' } as const;

/** Reads generated files, which are trusted to have the type `Values`. The result is memoized. */
export function useContents<Values extends unknown[]>(
  paths: readonly string[],
): ContentState<Values> {
  const { bundledContent } = useDependencies();
  const serializedPaths = JSON.stringify(paths);
  const request = useMemo(() => {
    const requestedPaths = JSON.parse(serializedPaths) as string[];
    const value = requestedPaths.map((path) => bundledContent.getCachedJson(path)) as Values;
    const initialState = value.includes(undefined) ? LOADING : { status: 'ready' as const, value };
    return { paths: requestedPaths, initialState };
  }, [bundledContent, serializedPaths]);
  const [result, setResult] = useState<{ request: object; state: ContentState<Values> }>();
  const state = result?.request === request ? result.state : request.initialState;
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    function settleRequest(settledState: ContentState<Values>): void {
      if (isCurrent) setResult({ request, state: settledState });
    }
    Promise.all(request.paths.map((path) => bundledContent.readJson(path))).then(
      (value) => settleRequest({ status: 'ready', value: value as Values }),
      () => settleRequest({ status: 'failed', retry: () => setResult(undefined) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [bundledContent, request, isLoading]);

  return state;
}

export function mapContent<Value, Result>(
  state: ContentState<Value>,
  transform: (value: Value) => Result,
): ContentState<Result> {
  return state.status === 'ready' ? { status: 'ready', value: transform(state.value) } : state;
}

export function useContent<Value>(path: string): ContentState<Value> {
  const state = useContents<[Value]>([path]);
  return useMemo(() => mapContent(state, ([value]) => value), [state]);
}
