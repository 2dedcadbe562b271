import type { Sources } from '@companion/contracts/chat';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { getRetryTime } from '../../../ports/api-error';
import { useDependencies } from '../../../ports/dependencies';
import { classifyError, type RequestErrorCode } from '../../../services/requests';

/** What has streamed in so far. It is never stored. */
export interface PartialAnswer {
  sources?: Sources;
  summary: string;
}

type RequestState =
  | { status: 'pending'; partialAnswer: PartialAnswer }
  | { status: 'error'; code: RequestErrorCode; retryTime?: number };

export type AnswerRequest = RequestState & { questionId: string };

export interface TaskOptions {
  signal: AbortSignal;
  onProgress: (partialAnswer: PartialAnswer) => void;
}

type AnswerTask = (options: TaskOptions) => Promise<void>;

interface AnswerRequests {
  /** The pending or failed request of each conversation, by its ID. */
  requests: Partial<Record<string, AnswerRequest>>;
  /** Aborts the conversation's earlier request. */
  startRequest: (conversationId: string, questionId: string, task: AnswerTask) => void;
  stopRequest: (conversationId: string) => void;
}

const AnswerRequestsContext = createContext<AnswerRequests | undefined>(undefined);

/** Holds requests above the navigator, so that an answer is saved after the user has left its screen. */
export function AnswerRequestsProvider({ children }: { children: ReactNode }): ReactNode {
  const { connectivity } = useDependencies();
  const [requests, setRequests] = useState<AnswerRequests['requests']>({});
  const [abortControllers] = useState(() => new Map<string, AbortController>());

  useEffect(
    () => () => abortControllers.forEach((controller) => controller.abort()),
    [abortControllers],
  );

  function setRequest(conversationId: string, request: AnswerRequest | undefined): void {
    setRequests((current) => ({ ...current, [conversationId]: request }));
  }

  function stopRequest(conversationId: string): void {
    abortControllers.get(conversationId)?.abort();
    setRequest(conversationId, undefined);
  }

  function startRequest(conversationId: string, questionId: string, task: AnswerTask): void {
    stopRequest(conversationId);
    const abortController = new AbortController();
    const { signal } = abortController;
    abortControllers.set(conversationId, abortController);

    function setState(state: RequestState | undefined): void {
      if (!signal.aborted) setRequest(conversationId, state && { ...state, questionId });
    }

    async function handleError(error: unknown): Promise<void> {
      if (signal.aborted) return;
      const code = await classifyError(error, connectivity);
      setState({ status: 'error', code, retryTime: getRetryTime(error) });
    }

    setState({ status: 'pending', partialAnswer: { summary: '' } });
    task({
      signal,
      onProgress: (partialAnswer) => setState({ status: 'pending', partialAnswer }),
    }).then(() => setState(undefined), handleError);
  }

  return (
    <AnswerRequestsContext value={{ requests, startRequest, stopRequest }}>
      {children}
    </AnswerRequestsContext>
  );
}

export function useAnswerRequests(): AnswerRequests {
  const answerRequests = use(AnswerRequestsContext);
  if (!answerRequests) throw new Error('useAnswerRequests requires an AnswerRequestsProvider');
  return answerRequests;
}
