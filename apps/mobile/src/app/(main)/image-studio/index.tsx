export { ImageStudioScreen as default } from '../../../features/image-studio/image-studio-screen';
