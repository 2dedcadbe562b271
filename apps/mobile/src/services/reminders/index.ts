export { DeliveryNotices } from './delivery-notices';
export type { Reminder, ReminderSource } from './reminder-source';
export { useNotificationPermission } from './use-notification-permission';
export {
  createReminderScheduler,
  getMaxReminderCount,
  scheduleTestNotification,
  type ReminderScheduler,
} from './reminder-scheduler';
