export { SetupScreen as default } from '../../../../features/jigsaw';
