import { SURAHS } from '@companion/scripture/surahs';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../../services/preferences';
import { Divider, Screen, spacing } from '../../../../ui';
import { ReciterPicker } from '../options/reciter-picker';
import { reciterSetting } from '../recitation-settings';
import { DownloadRow } from './download-row';

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const reciterId = useSettingValue(reciterSetting);
  return (
    <Screen title={t('downloads.title')} layout="bare">
      <FlashList
        data={SURAHS}
        extraData={reciterId}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <DownloadRow reciterId={reciterId} surahNumber={item.number} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={ReciterPicker}
        ListHeaderComponentStyle={{ padding: spacing.lg }}
      />
    </Screen>
  );
}
