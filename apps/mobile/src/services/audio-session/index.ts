export type { AudioSession } from './audio-session';
export {
  AudioSessionProvider,
  useAudioSession,
  useHeldAudioSession,
} from './audio-session-context';
