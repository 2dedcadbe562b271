import { memo, type ReactNode } from 'react';
import { SupportCard } from '../support';
import type { Message } from './collections';
import { isSupportNeeded } from './is-support-needed';
import { groupIntoTurns } from './turns';

/** Memoized, because its screen renders again at each keystroke and streamed sentence. */
export const ConversationSupportCard = memo(function ConversationSupportCard({
  messages,
}: {
  messages: Message[];
}): ReactNode {
  const lastSupportTurn = groupIntoTurns(messages)
    .filter(({ question, replies }) =>
      (question ? [question, ...replies] : replies).some(isSupportNeeded),
    )
    .at(-1);
  return lastSupportTurn && <SupportCard isPinned triggerId={lastSupportTurn.id} />;
});
