import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, Screen, Sheet, Text } from '../../../ui';
import softwareLicences from './generated/software-licences.json';

type SoftwareLicence = (typeof softwareLicences)[number];

export function SoftwareLicencesScreen(): ReactNode {
  const { t } = useTranslation('settings/privacy');
  const [openLicence, setOpenLicence] = useState<SoftwareLicence>();

  return (
    <Screen title={t('licences.software')} layout="bare">
      <FlashList
        data={softwareLicences}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            titleLanguage="en"
            subtitle={item.licence}
            onPress={() => setOpenLicence(item)}
          />
        )}
      />
      {openLicence && (
        <Sheet title={openLicence.licence} onClose={() => setOpenLicence(undefined)}>
          <Text variant="label" language="en">
            {openLicence.name}
          </Text>
          <Text variant="caption" language="en">
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
