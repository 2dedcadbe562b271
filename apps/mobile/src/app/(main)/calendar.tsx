export { CalendarScreen as default } from '../../features/worship/calendar/calendar-screen';
