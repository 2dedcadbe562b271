import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies';
import type { DeliveryObstacle } from '../../ports/notifications';
import { Button, Notice, useFailureToast } from '../../ui';
import { useIsScreenActive } from '../../ui/use-is-screen-active';

/** Reads the obstacles again after a permission prompt and on each return from the system settings. */
function useDeliveryObstacles(): DeliveryObstacle[] {
  const { notifications } = useDependencies();
  const isActive = useIsScreenActive();
  const [obstacles, setObstacles] = useState<DeliveryObstacle[]>([]);

  useEffect(() => {
    if (!isActive) return;
    function readObstacles(): void {
      notifications.listObstacles().then(setObstacles, console.warn);
    }
    readObstacles();
    return notifications.subscribeToPermissionResults(readObstacles);
  }, [notifications, isActive]);

  return obstacles;
}

interface DeliveryNoticesProps {
  ignoredObstacles?: DeliveryObstacle[];
}

/** Names each system setting that would silence or delay a reminder, and offers its fix. */
export function DeliveryNotices({ ignoredObstacles = [] }: DeliveryNoticesProps): ReactNode {
  const { t } = useTranslation('reminders');
  const { notifications } = useDependencies();
  const showFailure = useFailureToast();

  async function removeObstacle(obstacle: DeliveryObstacle): Promise<void> {
    if (obstacle === 'permission' && (await notifications.requestPermission())) return;
    await notifications.openSettings(obstacle);
  }

  return useDeliveryObstacles()
    .filter((obstacle) => !ignoredObstacles.includes(obstacle))
    .map((obstacle) => (
      <Notice
        key={obstacle}
        tone="warning"
        icon={BellOff}
        title={t(`obstacles.${obstacle}.title`)}
        message={t(`obstacles.${obstacle}.message`)}
      >
        <Button
          variant="plain"
          label={t(`obstacles.${obstacle}.action`)}
          onPress={() => void removeObstacle(obstacle).catch(showFailure)}
        />
      </Notice>
    ));
}
