export { AdhkarScreen as default } from '../../../features/worship/adhkar/adhkar-screen';
