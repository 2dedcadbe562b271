export { ConversationScreen as default } from '../../../features/ask/conversation-screen';
