export { TopicScreen as default } from '../../../features/ask/topics/topic-screen';
