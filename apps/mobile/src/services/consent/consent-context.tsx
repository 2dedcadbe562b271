import type { ServerInfo } from '@companion/contracts/server-info';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { ApiError } from '../../ports/api-error';
import { useDependencies } from '../../ports/dependencies';
import { useSetting } from '../preferences';
import { consentedProviderSetting } from './consent-setting';
import { ConsentSheet } from './consent-sheet';

interface ConsentOptions {
  /** When false, missing consent rejects with `consent_required` and opens no sheet. */
  canPrompt?: boolean;
}

/** Resolves once the user has agreed to the server's current model provider. */
type EnsureConsent = (signal: AbortSignal, options?: ConsentOptions) => Promise<ServerInfo>;

interface ConsentPrompt {
  providerName: string;
  resolve: (isGranted: boolean) => void;
}

const ConsentContext = createContext<EnsureConsent | undefined>(undefined);

export function ConsentProvider({ children }: { children: ReactNode }): ReactNode {
  const { aiService } = useDependencies();
  const [consentedProvider, setConsentedProvider] = useSetting(consentedProviderSetting);
  const [prompt, setPrompt] = useState<ConsentPrompt>();
  // Fetched once per launch, so that a change of provider asks for consent again.
  const serverInfoRef = useRef<ServerInfo>(undefined);

  async function ensureConsent(
    signal: AbortSignal,
    { canPrompt = true }: ConsentOptions = {},
  ): Promise<ServerInfo> {
    const serverInfo = serverInfoRef.current ?? (await aiService.getServerInfo(signal));
    serverInfoRef.current = serverInfo;
    const providerName = serverInfo.modelProviderName;
    if (providerName === consentedProvider) return serverInfo;
    if (!canPrompt) throw new ApiError('consent_required');

    const isGranted = await new Promise<boolean>((resolve) => setPrompt({ providerName, resolve }));
    setPrompt(undefined);
    if (!isGranted) throw new ApiError('consent_required');
    setConsentedProvider(providerName);
    return serverInfo;
  }

  return (
    <ConsentContext value={ensureConsent}>
      {children}
      {prompt && <ConsentSheet providerName={prompt.providerName} onDecide={prompt.resolve} />}
    </ConsentContext>
  );
}

export function useEnsureConsent(): EnsureConsent {
  const ensureConsent = use(ConsentContext);
  if (!ensureConsent) throw new Error('useEnsureConsent requires a ConsentProvider');
  return ensureConsent;
}
