import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies';
import { useFailureToast, useToast } from '../../ui';

/** Returns a function to call when the user turns a reminder on. It tells the user of a refusal. */
export function useNotificationPermission(): () => void {
  const { t } = useTranslation('reminders');
  const { notifications } = useDependencies();
  const showToast = useToast();
  const showFailure = useFailureToast();
  return () => {
    notifications.requestPermission().then((isGranted) => {
      if (!isGranted) showToast(t('obstacles.permission.title'));
    }, showFailure);
  };
}
