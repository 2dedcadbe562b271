export { PrivacyScreen as default } from '../../features/settings/privacy/privacy-screen';
