export { LessonScreen as default } from '../../../features/play/letters/lesson-screen';
