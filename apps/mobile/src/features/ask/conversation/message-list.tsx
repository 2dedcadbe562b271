import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../ui';
import { AssistantMessage } from './assistant-message';
import type { Message } from './collections';
import { UserMessage } from './user-message';

/** Share of the window kept free below a new question, so that its answer streams in view. */
const ANSWER_AREA_RATIO = 0.55;

interface MessageListProps {
  messages: Message[];
  /** Drawn below the last message while that is a question. */
  unansweredFooter: ReactNode;
}

function renderMessage({ item }: { item: Message }): ReactElement {
  // The key resets expanded passages when the list recycles the row.
  return (
    <View key={item.id} style={{ paddingBottom: spacing.lg }}>
      {item.role === 'user' ? <UserMessage message={item} /> : <AssistantMessage message={item} />}
    </View>
  );
}

export function MessageList({ messages, unansweredFooter }: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<Message>>(null);
  const { height } = useWindowDimensions();
  const lastQuestionIndex = messages.map(({ role }) => role).lastIndexOf('user');
  const isUnanswered = lastQuestionIndex === messages.length - 1;

  useEffect(() => {
    if (lastQuestionIndex > 0) void listRef.current?.scrollToIndex({ index: lastQuestionIndex });
  }, [lastQuestionIndex]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={renderMessage}
      ListFooterComponent={
        isUnanswered ? (
          <View style={{ minHeight: height * ANSWER_AREA_RATIO }}>{unansweredFooter}</View>
        ) : null
      }
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: spacing.lg }}
    />
  );
}
