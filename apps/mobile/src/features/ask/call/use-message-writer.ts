import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { useConversationRepository, type Message } from '../conversation';

export type SpokenMessage = Pick<Message, 'role' | 'text' | 'sections' | 'needsSupport'>;

export interface MessageWriter {
  hasFailed: boolean;
  saveMessage: (message: SpokenMessage) => void;
  /** Also retries messages whose save failed. Resolves to false when any remain unsaved. */
  flushMessages: () => Promise<boolean>;
}

/** Saves each message of a call as it arrives, in order. */
export function useMessageWriter(conversationId: string): MessageWriter {
  const repository = useConversationRepository();
  const [hasFailed, setHasFailed] = useState(false);
  const unsavedMessagesRef = useRef<SpokenMessage[]>([]);
  const [enqueueFlush] = useState(() => pLimit(1));

  async function writeUnsavedMessages(): Promise<boolean> {
    try {
      for (const message of [...unsavedMessagesRef.current]) {
        await repository.addMessage({ ...message, conversationId, viaVoice: true });
        unsavedMessagesRef.current.shift();
      }
      setHasFailed(false);
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  }

  function flushMessages(): Promise<boolean> {
    return enqueueFlush(writeUnsavedMessages);
  }

  function saveMessage(message: SpokenMessage): void {
    unsavedMessagesRef.current.push(message);
    void flushMessages();
  }

  return { hasFailed, saveMessage, flushMessages };
}
