import { PRAYER_NAMES, type PrayerName } from '@companion/prayer/prayer-names';
import type { PrayerAlert } from '@companion/prayer/prayer-reminders';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../services/preferences';
import { Icon, ListGroup, ListRow, type IconGlyph } from '../../../ui';
import { TIME_ICONS, translateTimeName } from '../prayer-times';
import { PrayerAlertSheet } from './prayer-alert-sheet';
import { reminderPreferencesSetting, resolveAlert } from './reminder-settings';

const ALERT_ICONS: Record<PrayerAlert, IconGlyph> = {
  adhan: Volume,
  plain: Bell,
  silent: VolumeX,
  off: BellOff,
};

export function PrayerAlertList(): ReactNode {
  const { t, i18n } = useTranslation('worship/reminders');
  const { prayers } = useSettingValue(reminderPreferencesSetting);
  const [editedName, setEditedName] = useState<PrayerName>();
  return (
    <>
      <ListGroup>
        {PRAYER_NAMES.map((name) => {
          const alert = resolveAlert(prayers[name].alert);
          const minutes = alert === 'off' ? 0 : prayers[name].leadMinutes;
          const alertLabel = t(`alerts.${alert}`);
          return (
            <ListRow
              key={name}
              icon={TIME_ICONS[name]}
              tone={alert === 'off' ? 'neutral' : 'primary'}
              title={translateTimeName(name, i18n)}
              subtitle={
                minutes === 0 ? alertLabel : t('lead.summary', { alert: alertLabel, minutes })
              }
              trailing={
                <Icon icon={ALERT_ICONS[alert]} color={alert === 'off' ? 'textMuted' : 'primary'} />
              }
              onPress={() => setEditedName(name)}
            />
          );
        })}
      </ListGroup>
      {editedName && (
        <PrayerAlertSheet name={editedName} onClose={() => setEditedName(undefined)} />
      )}
    </>
  );
}
