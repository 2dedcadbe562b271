export { HalalScreen as default } from '../../../features/scan/halal/halal-screen';
