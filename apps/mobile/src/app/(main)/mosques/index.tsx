export { CityScreen as default } from '../../../features/mosque-builder/city/city-screen';
