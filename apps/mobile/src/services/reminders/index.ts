export { DeliveryNotices } from './delivery-notices';
export type { Reminder, ReminderContext, ReminderSource } from './reminder-source';
export { useNotificationPermission } from './use-notification-permission';
export {
  createReminderScheduler,
  getMaxReminderCount,
  scheduleTestNotification,
  type ReminderScheduler,
} from './reminder-scheduler';
