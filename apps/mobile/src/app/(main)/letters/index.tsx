export { LessonListScreen as default } from '../../../features/play/letters/lesson-list-screen';
