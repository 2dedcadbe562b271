import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createAudioSession, type AudioSession } from './audio-session';

const AudioSessionContext = createContext<AudioSession | undefined>(undefined);

export function AudioSessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [audioSession] = useState(createAudioSession);
  return <AudioSessionContext value={audioSession}>{children}</AudioSessionContext>;
}

export function useAudioSession(): AudioSession {
  const audioSession = use(AudioSessionContext);
  if (!audioSession) throw new Error('useAudioSession requires an AudioSessionProvider');
  return audioSession;
}

/** Holds the session while `isActive`. `onLoss` must make `isActive` false. */
export function useHeldAudioSession(isActive: boolean, onLoss: () => void): void {
  const audioSession = useAudioSession();
  const handleLoss = useEffectEvent(onLoss);
  useEffect(
    () => (isActive ? audioSession.acquireSession(() => handleLoss()) : undefined),
    [audioSession, isActive],
  );
}
