export { CityScreen as default } from '../../../features/play/mosque-builder/city/city-screen';
