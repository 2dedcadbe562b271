export { RemindersScreen as default } from '../../features/worship/reminders/reminders-screen';
