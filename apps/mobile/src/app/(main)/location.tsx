export { CitySearchScreen as default } from '../../features/location';
