import type { CatalogEntry } from '@companion/knowledge-base/catalog';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListGroup, ListRow, spacing } from '../../../ui';
import { SUBJECT_ICONS } from './subject-icons';

interface TopicListProps {
  topics: CatalogEntry[];
  /** False where the topics share one subject, or where space is short. */
  hasIcons?: boolean;
}

function TopicRow({ topic, hasIcon }: { topic: CatalogEntry; hasIcon: boolean }): ReactNode {
  return (
    <ListRow
      icon={hasIcon ? SUBJECT_ICONS[topic.subject] : undefined}
      title={topic.title}
      titleLanguage={topic.language}
      onPress={() => router.push(`/topics/${topic.id}`)}
    />
  );
}

/** A card with a few topics. */
export function TopicGroup({ topics, hasIcons = true }: TopicListProps): ReactNode {
  return (
    <ListGroup>
      {topics.map((topic) => (
        <TopicRow key={topic.id} topic={topic} hasIcon={hasIcons} />
      ))}
    </ListGroup>
  );
}

/** A virtualized list that fills a screen. */
export function TopicList({ topics, hasIcons = true }: TopicListProps): ReactNode {
  return (
    <FlashList
      data={topics}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card isPadded={false} style={{ marginBottom: spacing.sm }}>
          <TopicRow topic={item} hasIcon={hasIcons} />
        </Card>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg }}
    />
  );
}
