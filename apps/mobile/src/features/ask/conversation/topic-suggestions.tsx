import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, spacing, Text, Touchable, TOUCH_TARGET_SIZE } from '../../../ui';
import { useMatchingTopics } from '../topics';

const MAX_TOPIC_COUNT = 3;

/** The topics that match a draft, on one line so that they fit above the keyboard. */
export function TopicSuggestions({ text }: { text: string }): ReactNode {
  const topics = useMatchingTopics(useDeferredValue(text), { isPartial: true }).value ?? [];
  if (topics.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.sm }}
    >
      {topics.slice(0, MAX_TOPIC_COUNT).map(({ id, title, language }) => (
        <Touchable
          key={id}
          aria-label={title}
          onPress={() => router.push(`/topics/${id}`)}
          style={styles.suggestion}
        >
          <Icon icon={BookOpen} size={16} color="primary" />
          <Text variant="caption" weight="medium" color="primary" language={language}>
            {title}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.primarySoft,
  },
}));
