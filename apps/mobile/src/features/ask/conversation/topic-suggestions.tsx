import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Row, Text, Touchable, TOUCH_TARGET_SIZE } from '../../../ui';
import { useMatchingTopics } from '../topics';

const MAX_TOPIC_COUNT = 2;

/** The topics that match a draft, in one row so that they fit above the keyboard. */
export function TopicSuggestions({ text }: { text: string }): ReactNode {
  const topics = useMatchingTopics(useDeferredValue(text), { isPartial: true }).value ?? [];
  if (topics.length === 0) return null;
  return (
    <Row gap="sm" align="stretch">
      {topics.slice(0, MAX_TOPIC_COUNT).map(({ id, title, language }) => (
        <Touchable
          key={id}
          aria-label={title}
          onPress={() => router.push(`/topics/${id}`)}
          style={styles.suggestion}
        >
          <Icon icon={BookOpen} size={16} color="primary" />
          <Text
            variant="caption"
            weight="medium"
            color="primary"
            language={language}
            numberOfLines={2}
            style={{ flex: 1 }}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestion: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.primarySoft,
  },
}));
