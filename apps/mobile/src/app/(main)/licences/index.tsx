export { LicencesScreen as default } from '../../../features/privacy/licences-screen';
