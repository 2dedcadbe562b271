import { buildHistory } from '@companion/contracts/chat-history';
import type { Language } from '@companion/contracts/language';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { useAudioSession } from '../../../services/audio-session';
import { useEnsureConsent } from '../../../services/consent';
import { useRequestApproval } from '../../../services/parent-gate';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { useRequest, type RequestErrorCode } from '../../../services/requests';
import { CALL_MINUTE_COST_GEMS, useWallet, useWalletRepository } from '../../../services/wallet';
import { isSupportNeeded, mapFromStoredMessage, useConversationRepository } from '../conversation';
import { canAffordCall } from './call-meter';
import { createCallSession, type CallSession, type SessionEndReason } from './call-session';
import { INITIAL_CALL_STATE, reduceCallState, type CallState } from './call-state';
import { useMessageWriter, type MessageWriter } from './use-message-writer';

/** Why a call ended or could not start. `no_gems` becomes `gems_added` when the balance rises. */
export type CallOutcome =
  SessionEndReason | RequestErrorCode | 'microphone_denied' | 'gems_added' | 'approval_required';

export interface Call {
  state: CallState;
  /** Undefined until the call ends. */
  outcome: CallOutcome | undefined;
  /** When the rate limit that ended the call resets. */
  retryTime: number | undefined;
  voiceLanguages: Language[];
  /** The loudness of the user's voice, from 0 to 1. */
  audioLevel: SharedValue<number>;
  messageWriter: MessageWriter;
  startCall: () => void;
  endCall: () => void;
  interruptReply: () => void;
  toggleMute: () => void;
}

/** Starts a call on mount and ends it on unmount. */
export function useCall(conversationId: string): Call {
  const dependencies = useDependencies();
  const audioSession = useAudioSession();
  const conversations = useConversationRepository();
  const wallet = useWalletRepository();
  const hasGems = (useWallet()?.gems ?? 0) >= CALL_MINUTE_COST_GEMS;
  const ensureConsent = useEnsureConsent();
  const requestApproval = useRequestApproval();
  const language = useLanguage();
  const school = useSettingValue(schoolSetting);
  const messageWriter = useMessageWriter(conversationId);
  const [state, dispatch] = useReducer(reduceCallState, INITIAL_CALL_STATE);
  const [voiceLanguages, setVoiceLanguages] = useState<Language[]>([]);
  const audioLevel = useSharedValue(0);
  const sessionRef = useRef<CallSession>(undefined);

  /** Asks for consent and the microphone last, so only for a call that can otherwise start. */
  async function checkPreconditions(signal: AbortSignal): Promise<CallOutcome | undefined> {
    const serverInfo = await dependencies.aiService.getServerInfo(signal);
    setVoiceLanguages(serverInfo.voiceLanguages);
    if (!serverInfo.voiceLanguages.includes(language)) return 'language_unsupported';
    if (!(await canAffordCall(wallet))) return 'no_gems';
    const canSpendGems = (await wallet.getWallet()).gems >= CALL_MINUTE_COST_GEMS;
    if (canSpendGems && !(await requestApproval())) return 'approval_required';
    await ensureConsent(signal);
    return (await dependencies.microphone.requestPermission()) ? undefined : 'microphone_denied';
  }

  const request = useRequest<void, CallOutcome>(async (_input, signal) => {
    const documents = await conversations.queryMessages(conversationId).exec();
    const messages = documents.map(mapFromStoredMessage);
    const history = buildHistory(messages);
    if (messages.some(isSupportNeeded)) dispatch({ type: 'support_needed' });

    const failedPrecondition = await checkPreconditions(signal);
    if (failedPrecondition) return failedPrecondition;
    if (signal.aborted) return 'ended_by_user';

    const session = createCallSession({
      dependencies,
      wallet,
      dispatch,
      saveMessage: messageWriter.saveMessage,
      setAudioLevel: (level) => audioLevel.set(level),
    });
    sessionRef.current = session;
    signal.addEventListener('abort', () => session.endCall('ended_by_user'));
    const releaseAudioSession = audioSession.acquireSession(() => session.endCall('interrupted'));
    return session.runCall({ history, language, school }).finally(releaseAudioSession);
  });

  const startFirstCall = useEffectEvent(() => request.start());
  useEffect(() => startFirstCall(), []);

  function getOutcome(): CallOutcome | undefined {
    if (request.state.status === 'error') return request.state.code;
    if (request.state.status !== 'success') return undefined;
    return request.state.output === 'no_gems' && hasGems ? 'gems_added' : request.state.output;
  }

  return {
    state,
    outcome: getOutcome(),
    retryTime: request.state.status === 'error' ? request.state.retryTime : undefined,
    voiceLanguages,
    audioLevel,
    messageWriter,
    startCall() {
      dispatch({ type: 'call_started' });
      request.start();
    },
    endCall: () => sessionRef.current?.endCall('ended_by_user'),
    interruptReply: () => sessionRef.current?.interruptReply(),
    toggleMute: () => sessionRef.current?.setMuted(!state.isMuted),
  };
}
