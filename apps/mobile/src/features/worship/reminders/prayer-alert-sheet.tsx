import type { PrayerName } from '@companion/prayer/prayer-names';
import { PRAYER_ALERTS, type PrayerPreference } from '@companion/prayer/prayer-reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../services/preferences';
import { Chip, OptionList, Row, Sheet, Text } from '../../../ui';
import { translateTimeName } from '../prayer-times';
import { LEAD_MINUTE_OPTIONS, reminderPreferencesSetting, resolveAlert } from './reminder-settings';

interface PrayerAlertSheetProps {
  name: PrayerName;
  onClose: () => void;
}

export function PrayerAlertSheet({ name, onClose }: PrayerAlertSheetProps): ReactNode {
  const { t, i18n } = useTranslation('worship/reminders');
  const [preferences, setPreferences] = useSetting(reminderPreferencesSetting);
  const preference = preferences.prayers[name];

  function changePreference(change: Partial<PrayerPreference>): void {
    setPreferences({
      ...preferences,
      prayers: { ...preferences.prayers, [name]: { ...preference, ...change } },
    });
  }

  return (
    <Sheet title={translateTimeName(name, i18n)} onClose={onClose}>
      <OptionList
        options={PRAYER_ALERTS.filter((alert) => resolveAlert(alert) === alert).map((value) => ({
          value,
          label: t(`alerts.${value}`),
          description: name === 'fajr' && value === 'adhan' ? t('fajrAdhanNote') : undefined,
        }))}
        selectedValue={resolveAlert(preference.alert)}
        onSelect={(alert) => changePreference({ alert })}
      />
      {preference.alert !== 'off' && (
        <>
          <Text variant="label">{t('lead.title')}</Text>
          <Row role="radiogroup" gap="sm" wraps>
            {LEAD_MINUTE_OPTIONS.map((minutes) => (
              <Chip
                key={minutes}
                label={minutes === 0 ? t('lead.none') : t('lead.minutes', { minutes })}
                isSelected={minutes === preference.leadMinutes}
                onPress={() => changePreference({ leadMinutes: minutes })}
              />
            ))}
          </Row>
        </>
      )}
    </Sheet>
  );
}
