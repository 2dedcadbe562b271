import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { DeliveryObstacle } from '../../ports/notifications';
import { CHANNELS } from './channels';

export function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

async function hasMutedChannel(): Promise<boolean> {
  const channels = await notifee.getChannels();
  return channels
    .filter(({ id }) => id === CHANNELS.adhan.id || id === CHANNELS.plain.id)
    .some(
      ({ blocked, importance = AndroidImportance.DEFAULT }) =>
        blocked || importance < AndroidImportance.DEFAULT,
    );
}

/** Stock Android exempts alarm clocks from battery saving. A manufacturer's power manager may not. */
async function isRestrictedByPowerManager(): Promise<boolean> {
  const { activity } = await notifee.getPowerManagerInfo();
  return Boolean(activity) && notifee.isBatteryOptimizationEnabled();
}

export async function listObstacles(): Promise<DeliveryObstacle[]> {
  const settings = await notifee.getNotificationSettings();
  if (!isAuthorized(settings)) return ['permission'];
  if (Platform.OS === 'ios') {
    return settings.ios.sound === IOSNotificationSetting.DISABLED ? ['sound'] : [];
  }

  const obstacles: DeliveryObstacle[] = [];
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) obstacles.push('exactAlarms');
  if (await hasMutedChannel()) obstacles.push('sound');
  if (await isRestrictedByPowerManager()) obstacles.push('battery');
  return obstacles;
}

export function openSettings(obstacle: DeliveryObstacle): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  if (obstacle === 'exactAlarms') return notifee.openAlarmPermissionSettings();
  if (obstacle === 'battery') return notifee.openBatteryOptimizationSettings();
  return notifee.openNotificationSettings();
}
