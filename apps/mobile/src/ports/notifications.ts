export const NOTIFICATION_SOUNDS = ['adhan', 'plain', 'silent'] as const;
export type NotificationSound = (typeof NOTIFICATION_SOUNDS)[number];

/** A system setting that hides, delays or mutes notifications. */
export type DeliveryObstacle = 'permission' | 'exactAlarms' | 'sound' | 'battery';

export interface ScheduledNotification {
  id: string;
  time: Date;
  title: string;
  body: string;
  sound: NotificationSound;
  route: string;
  hasPrayedAction?: boolean;
}

export interface NotificationLabels {
  /** The names of Android's channels, which the system settings show. */
  channelNames: Record<NotificationSound, string>;
  prayedAction: string;
}

/** Work that the system can start while the app is closed. */
export type NotificationTask = { type: 'reschedule' } | { type: 'prayed'; notificationId: string };
export type NotificationTaskHandler = (task: NotificationTask) => Promise<void>;

/** Local notifications. Each method that takes a function returns the function that removes it. */
export interface Notifications {
  /** How many notifications the platform lets the app have pending. */
  maxPendingCount: number;
  /** Shows the system prompt when the system allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Calls `listener` after each `requestPermission`. */
  subscribeToPermissionResults(listener: () => void): () => void;
  /** Without the permission, that is the only obstacle listed. */
  listObstacles(): Promise<DeliveryObstacle[]>;
  openSettings(obstacle: DeliveryObstacle): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces pending notifications that have the same IDs. Rejects a time in the past. */
  schedule(notifications: ScheduledNotification[], labels: NotificationLabels): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  /** Cancels the pending notifications and removes the delivered ones. */
  cancelAll(): Promise<void>;
  /** The first subscriber also receives a tap that came before it, such as the one that launched the app. */
  subscribeToTaps(listener: (route: string) => void): () => void;
  /** Only the handler that was added last receives tasks. */
  addTaskHandler(handler: NotificationTaskHandler): () => void;
}
