export { GalleryScreen as default } from '../../../features/image-studio/gallery-screen';
