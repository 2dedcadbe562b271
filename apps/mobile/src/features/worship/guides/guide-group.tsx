import type { Guide } from '@companion/knowledge-base/guides/guide-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentPlaceholder } from '../../../services/content';
import { ListGroup, ListRow } from '../../../ui';
import { GUIDE_ICONS } from './guide-icons';
import { useGuideSummaries } from './use-guides';

interface GuideGroupProps {
  /** Guides' IDs, or names of groups of guides. */
  selection: readonly Guide['id' | 'group'][];
}

export function GuideGroup({ selection }: GuideGroupProps): ReactNode {
  const guides = useGuideSummaries();
  if (guides.status !== 'ready') return <ContentPlaceholder state={guides} />;
  return (
    <ListGroup>
      {guides.value
        .filter(({ id, group }) => selection.includes(id) || selection.includes(group))
        .map(({ id, group, title, summary }) => (
          <ListRow
            key={id}
            icon={GUIDE_ICONS[id]}
            tone={group === 'daily' ? 'primary' : 'accent'}
            title={title}
            subtitle={summary}
            onPress={() => router.push(`/guides/${id}`)}
          />
        ))}
    </ListGroup>
  );
}
