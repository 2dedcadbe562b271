export { ImageScreen as default } from '../../../features/image-studio/image-screen';
