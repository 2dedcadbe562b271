import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '../../../ui';
import { useTrackerPause } from './use-tracker-pause';

export function PauseSwitch(): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const { isPaused, togglePause } = useTrackerPause();
  return (
    <ListGroup>
      <SwitchRow
        icon={Pause}
        title={t('pause.title')}
        subtitle={t('pause.subtitle')}
        isOn={isPaused}
        onChange={togglePause}
      />
    </ListGroup>
  );
}
