export { TimetableScreen as default } from '../../../features/worship/prayer-times/timetable-screen';
