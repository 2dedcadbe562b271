import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { useSetting } from '../../../../services/preferences';
import { ListGroup, SwitchRow } from '../../../../ui';
import { continuousPlaySetting, PLAYBACK_RATES, playbackRateSetting } from '../recitation-settings';
import { NumberPicker } from './number-picker';
import { ReciterPicker } from './reciter-picker';

export function PlaybackOptions(): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const language = useLanguage();
  const [rate, saveRate] = useSetting(playbackRateSetting);
  const [isContinuous, saveIsContinuous] = useSetting(continuousPlaySetting);
  return (
    <>
      <ReciterPicker />
      <NumberPicker
        title={t('speed')}
        values={PLAYBACK_RATES}
        selectedValue={rate}
        formatValue={(value) => `${value.toLocaleString(language)}×`}
        onSelect={saveRate}
      />
      <ListGroup>
        <SwitchRow title={t('continuous')} isOn={isContinuous} onChange={saveIsContinuous} />
      </ListGroup>
    </>
  );
}
