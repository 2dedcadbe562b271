export { ConversationsScreen as default } from '../../features/ask/conversation/conversations-screen';
