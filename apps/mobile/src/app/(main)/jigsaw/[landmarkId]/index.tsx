export { SetupScreen as default } from '../../../../features/play/jigsaw/setup-screen';
