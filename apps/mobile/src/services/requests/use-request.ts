import { useEffect, useRef, useState } from 'react';
import { ApiError, getRetryTime, type ApiErrorCode } from '../../ports/api-error';
import type { Connectivity } from '../../ports/connectivity';
import { useDependencies } from '../../ports/dependencies';
import { useEnsureConsent } from '../consent/consent-context';

/** `device_error` is any failure that is not an ApiError, such as a result that cannot be saved. */
export type RequestErrorCode = ApiErrorCode | 'device_error';

type RequestState<Input, Output> =
  | { status: 'idle' }
  | { status: 'pending'; input: Input }
  | { status: 'success'; input: Input; output: Output }
  | { status: 'error'; input: Input; code: RequestErrorCode; retryTime?: number };

export interface Request<Input, Output> {
  state: RequestState<Input, Output>;
  /** Aborts the request in flight, if there is one. */
  start: (input: Input) => void;
  retry: () => void;
  /** Aborts the request in flight and returns to `idle`. */
  reset: () => void;
}

type SendRequest<Input, Output> = (input: Input, signal: AbortSignal) => Promise<Output>;

export async function classifyError(
  error: unknown,
  connectivity: Connectivity,
): Promise<RequestErrorCode> {
  if (!(error instanceof ApiError)) {
    console.warn(error);
    return 'device_error';
  }
  return error.code === 'unreachable' && !(await connectivity.isOnline()) ? 'offline' : error.code;
}

/** Runs one network request at a time, and aborts it when the component unmounts. */
export function useRequest<Input, Output>(
  sendRequest: SendRequest<Input, Output>,
): Request<Input, Output> {
  const { connectivity } = useDependencies();
  const [state, setState] = useState<RequestState<Input, Output>>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runRequest(input: Input, signal: AbortSignal): Promise<void> {
    try {
      if (!(await connectivity.isOnline())) throw new ApiError('offline');
      const output = await sendRequest(input, signal);
      if (!signal.aborted) setState({ status: 'success', input, output });
    } catch (error) {
      if (signal.aborted) return;
      const code = await classifyError(error, connectivity);
      setState({ status: 'error', input, code, retryTime: getRetryTime(error) });
    }
  }

  function startRequest(input: Input): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setState({ status: 'pending', input });
    void runRequest(input, abortControllerRef.current.signal);
  }

  function retryRequest(): void {
    if (state.status !== 'idle') startRequest(state.input);
  }

  function resetRequest(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, start: startRequest, retry: retryRequest, reset: resetRequest };
}

/** A request that sends the user's content to a model, and therefore obtains consent first. */
export function useAiRequest<Input, Output>(
  sendRequest: SendRequest<Input, Output>,
): Request<Input, Output> {
  const ensureConsent = useEnsureConsent();
  return useRequest(async (input: Input, signal) => {
    await ensureConsent(signal);
    return sendRequest(input, signal);
  });
}
