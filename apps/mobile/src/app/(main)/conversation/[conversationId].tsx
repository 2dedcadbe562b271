export { ConversationScreen as default } from '../../../features/ask/conversation/conversation-screen';
