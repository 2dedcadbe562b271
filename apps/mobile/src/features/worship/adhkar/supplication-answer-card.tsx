import type { ListedEntry } from '@companion/knowledge-base/supplications/localized-supplication';
import type { ReactNode } from 'react';
import { Column } from '../../../ui';
import { EntryCard } from './entry-card';
import { OccasionGroup } from './occasion-group';

/** A supplication, with a link to the others of its occasion. */
export function SupplicationAnswerCard({ entry }: { entry: ListedEntry }): ReactNode {
  return (
    <Column gap="sm">
      <EntryCard entry={entry} />
      <OccasionGroup occasions={[entry.occasion]} />
    </Column>
  );
}
