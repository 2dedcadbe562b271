import { useSetting } from '../../../services/preferences';
import { useNotificationPermission } from '../../../services/reminders';
import { remindersEnabledSetting } from './reminder-settings';

/** The value is null until the user has chosen. Turning reminders on asks for the permission. */
export function useRemindersEnabled(): [boolean | null, (isEnabled: boolean) => void] {
  const [isEnabled, saveEnabled] = useSetting(remindersEnabledSetting);
  const requestPermission = useNotificationPermission();

  function setEnabled(shouldEnable: boolean): void {
    saveEnabled(shouldEnable);
    if (shouldEnable) requestPermission();
  }

  return [isEnabled, setEnabled];
}
