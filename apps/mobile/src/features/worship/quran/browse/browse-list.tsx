import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { spacing } from '../../../../ui';

export function BrowseList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
