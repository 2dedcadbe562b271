import type { ListedEntry } from '@companion/knowledge-base/supplications/localized-supplication';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../../ui';
import { OCCASION_ICONS } from './occasion-icons';

/** A card with a few rows that each open a supplication. */
export function EntryGroup({ entries }: { entries: ListedEntry[] }): ReactNode {
  return (
    <ListGroup>
      {entries.map(({ supplication: { id, title }, occasion }) => (
        <ListRow
          key={id}
          icon={OCCASION_ICONS[occasion.id]}
          title={title}
          subtitle={occasion.title}
          onPress={() => router.push(`/adhkar/supplications/${id}?occasionId=${occasion.id}`)}
        />
      ))}
    </ListGroup>
  );
}
