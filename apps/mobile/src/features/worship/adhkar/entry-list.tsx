import type { OccasionEntry } from '@companion/knowledge-base/supplications/localized-supplication';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../ui';
import { EntryCard } from './entry-card';

/** A virtualized list of whole supplications that fills a screen. */
export function EntryList({ entries }: { entries: OccasionEntry[] }): ReactNode {
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: spacing.md }}>
          <EntryCard entry={item} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg }}
    />
  );
}
