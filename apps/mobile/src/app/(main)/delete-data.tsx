export { DeleteDataScreen as default } from '../../features/settings/privacy/delete-data-screen';
