export { SoftwareLicencesScreen as default } from '../../../features/settings/privacy/software-licences-screen';
