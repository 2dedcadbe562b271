import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActiveCallView } from './active-call-view';
import { CallOutcomeView } from './call-outcome-view';
import { useCall } from './use-call';

export function CallScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const call = useCall(conversationId);
  const { state, outcome, messageWriter } = call;
  // Keeps the call on screen during the transition that follows the End button.
  const [isLeaving, setIsLeaving] = useState(false);

  /** Stays on this screen while a message is unsaved, so that the user can retry. */
  async function openConversation(): Promise<void> {
    if (await messageWriter.flushMessages()) router.dismissTo(`/conversation/${conversationId}`);
    else setIsLeaving(false);
  }

  function endCall(): void {
    if (isLeaving) return;
    setIsLeaving(true);
    call.endCall();
    if (state.turns.length === 0 && router.canGoBack()) router.back();
    else void openConversation();
  }

  if (!outcome || isLeaving) return <ActiveCallView call={call} onEnd={endCall} />;
  return (
    <CallOutcomeView
      call={call}
      outcome={outcome}
      onOpenConversation={() => void openConversation()}
    />
  );
}
