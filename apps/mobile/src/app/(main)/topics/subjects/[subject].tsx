export { SubjectScreen as default } from '../../../../features/ask/topics/subject-screen';
