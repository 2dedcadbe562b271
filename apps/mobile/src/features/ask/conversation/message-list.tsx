import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../ui';
import type { Message } from './collections';
import { TurnView } from './turn-view';
import { groupIntoTurns, type Turn } from './turns';

/** Memoized, because its screen renders again at each keystroke and streamed sentence. */
export const MessageList = memo(function MessageList({
  messages,
}: {
  messages: Message[];
}): ReactNode {
  const listRef = useRef<FlashListRef<Turn>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const turns = useMemo(() => groupIntoTurns(messages), [messages]);
  const lastIndex = turns.length - 1;

  useEffect(() => {
    if (isLoaded && lastIndex > 0) void listRef.current?.scrollToIndex({ index: lastIndex });
  }, [isLoaded, lastIndex]);

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={turns}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          // The key resets expanded passages when the list recycles the row. The last row is as
          // tall as the list, so that its question can scroll to the top.
          <View
            key={item.id}
            style={{ padding: spacing.lg, minHeight: index === lastIndex ? listHeight : 0 }}
          >
            <TurnView turn={item} isLast={index === lastIndex} />
          </View>
        )}
        onLoad={() => setIsLoaded(true)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
});
