export { StoreScreen as default } from '../../features/settings/store/store-screen';
