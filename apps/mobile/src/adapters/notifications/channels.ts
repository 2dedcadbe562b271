import notifee, { AndroidImportance, type AndroidChannel } from 'react-native-notify-kit';
import {
  NOTIFICATION_SOUNDS,
  type NotificationLabels,
  type NotificationSound,
} from '../../ports/notifications';

/** Android fixes a channel's sound at its creation, so a new sound needs a new version in the ID. */
export const CHANNELS: Record<NotificationSound, Omit<AndroidChannel, 'name'>> = {
  adhan: { id: 'adhan-v1', sound: 'adhan' },
  plain: { id: 'plain-v1', sound: 'default' },
  silent: { id: 'silent-v1', vibration: false },
};

/** Renames the channels that already exist. It does nothing on iOS. */
export function createChannels({ channelNames }: NotificationLabels): Promise<void> {
  return notifee.createChannels(
    NOTIFICATION_SOUNDS.map((sound) => ({
      ...CHANNELS[sound],
      name: channelNames[sound],
      importance: AndroidImportance.HIGH,
    })),
  );
}
