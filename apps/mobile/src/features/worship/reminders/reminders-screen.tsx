import { EXTRA_REMINDER_RULES, EXTRA_REMINDER_TYPES } from '@companion/prayer/prayer-reminders';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { NOTIFICATION_SOUNDS } from '../../../ports/notifications';
import { useSetting, useSettingValue } from '../../../services/preferences';
import { DeliveryNotices, scheduleTestNotification } from '../../../services/reminders';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
  useFailureToast,
  useToast,
} from '../../../ui';
import { PrayerDayGate, type PrayerDay } from '../prayer-times';
import { PauseSwitch, useTrackerPause } from '../tracker';
import { LimitNotice } from './limit-notice';
import { PrayerAlertList } from './prayer-alert-list';
import { reminderPreferencesSetting, resolveAlert } from './reminder-settings';
import { useRemindersEnabled } from './use-reminders-enabled';

function ExtraReminders(): ReactNode {
  const { t } = useTranslation('worship/reminders');
  const [preferences, setPreferences] = useSetting(reminderPreferencesSetting);
  return (
    <Section title={t('extrasTitle')}>
      <ListGroup>
        {EXTRA_REMINDER_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={t(`extras.${type}.title`)}
            subtitle={t(`extras.${type}.subtitle`, {
              minutes: Math.abs(EXTRA_REMINDER_RULES[type].offsetMinutes),
            })}
            isOn={preferences.extras[type]}
            onChange={(isOn) =>
              setPreferences({ ...preferences, extras: { ...preferences.extras, [type]: isOn } })
            }
          />
        ))}
        <ListRow
          title={t('readingPlan.title')}
          subtitle={t('readingPlan.subtitle')}
          onPress={() => router.push('/quran/plan')}
        />
      </ListGroup>
    </Section>
  );
}

/** Plays the most audible sound that any prayer uses. */
function TestButton(): ReactNode {
  const { t, i18n } = useTranslation('worship/reminders');
  const { notifications } = useDependencies();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const alerts = Object.values(useSettingValue(reminderPreferencesSetting).prayers).map(
    ({ alert }) => resolveAlert(alert),
  );
  const sound = NOTIFICATION_SOUNDS.find((candidate) => alerts.includes(candidate)) ?? 'plain';

  async function sendTest(): Promise<void> {
    const isAllowed = await notifications.requestPermission();
    if (isAllowed) await scheduleTestNotification(notifications, i18n, sound);
    showToast(t(isAllowed ? 'test.sent' : 'test.blocked'));
  }

  return (
    <Button
      variant="secondary"
      icon={BellRing}
      label={t('test.send')}
      onPress={() => void sendTest().catch(showFailure)}
    />
  );
}

function ReminderSettings({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/reminders');
  const [isEnabled, setEnabled] = useRemindersEnabled();
  const { isPaused } = useTrackerPause();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('enable.title')}
          subtitle={t('enable.subtitle')}
          isOn={isEnabled === true}
          onChange={setEnabled}
        />
      </ListGroup>
      {isEnabled ? (
        <>
          {isPaused && <PauseSwitch />}
          <DeliveryNotices />
          <PrayerAlertList />
          <TestButton />
          <ExtraReminders />
          {!isPaused && <LimitNotice prayerDay={prayerDay} />}
          <Text variant="caption" color="textMuted" isCentered>
            {t('silentModeNote')}
          </Text>
        </>
      ) : (
        <EmptyState icon={BellRing} title={t('offer.title')} message={t('offer.message')}>
          <Button label={t('offer.accept')} onPress={() => setEnabled(true)} />
        </EmptyState>
      )}
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('worship/reminders');
  return (
    <Screen title={t('title')}>
      <PrayerDayGate>{(prayerDay) => <ReminderSettings prayerDay={prayerDay} />}</PrayerDayGate>
    </Screen>
  );
}
