export { AskScreen as default } from '../../../features/ask/conversation/ask-screen';
