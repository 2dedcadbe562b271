import { RECITER_IDS } from '@companion/scripture/word-timings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../../services/preferences';
import { OptionList } from '../../../../ui';
import { reciterSetting } from '../recitation-settings';

export function ReciterPicker(): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const [selectedReciterId, saveReciterId] = useSetting(reciterSetting);
  const options = RECITER_IDS.map((reciterId) => ({
    value: reciterId,
    label: t(`reciters.${reciterId}.name`),
    description: t(`reciters.${reciterId}.description`),
  }));
  return (
    <OptionList options={options} selectedValue={selectedReciterId} onSelect={saveReciterId} />
  );
}
