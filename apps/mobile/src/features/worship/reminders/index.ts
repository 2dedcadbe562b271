export { prayerReminderSource } from './prayer-reminder-source';
export { ReminderPrompt } from './reminder-prompt';
export { remindersEnabledSetting } from './reminder-settings';
