export { LicencesScreen as default } from '../../../features/settings/privacy/licences-screen';
