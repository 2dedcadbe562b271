import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../../database/use-live-query';
import { LoadingState, Screen, Sheet, spacing, Text } from '../../../../ui';
import { isPlaced } from '../city-plan';
import type { Mosque } from '../collections';
import { DeleteConfirmation } from '../delete-confirmation';
import { useMosqueRepository } from '../use-mosque-repository';
import { DraftRow } from './draft-row';
import { TemplateSection } from './template-section';

/** Lists the mosques that are not in the city yet, and the designs that a new one can start from. */
export function WorkshopScreen(): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const mosques = useLiveQuery(useMosqueRepository().queryMosques());
  const drafts = mosques?.filter((mosque) => !isPlaced(mosque));
  const [draftToDelete, setDraftToDelete] = useState<Mosque>();

  function closeSheet(): void {
    setDraftToDelete(undefined);
  }

  return (
    <Screen title={t('workshop.title')} layout="bare">
      {drafts ? (
        <FlashList
          data={drafts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DraftRow draft={item} onDelete={() => setDraftToDelete(item)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            drafts.length > 0 ? (
              <Text role="heading" variant="heading">
                {t('workshop.drafts')}
              </Text>
            ) : null
          }
          ListFooterComponent={TemplateSection}
          ListFooterComponentStyle={{ paddingTop: drafts.length > 0 ? spacing.xl : 0 }}
          contentContainerStyle={{ padding: spacing.lg }}
        />
      ) : (
        <LoadingState />
      )}
      {draftToDelete && (
        <Sheet title={t('delete.title')} onClose={closeSheet}>
          <DeleteConfirmation mosque={draftToDelete} onClose={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
