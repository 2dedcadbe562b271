export { CallScreen as default } from '../../../features/ask/call/call-screen';
