export { HalalScreen as default } from '../../../features/halal/halal-screen';
