export { CitySearchScreen as default } from '../../features/settings/city-search/city-search-screen';
