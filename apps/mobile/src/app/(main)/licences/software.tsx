export { SoftwareLicencesScreen as default } from '../../../features/privacy/software-licences-screen';
