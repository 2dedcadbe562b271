export { GuideScreen as default } from '../../../features/worship/guides/guide-screen';
