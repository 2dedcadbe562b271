export { GuidesScreen as default } from '../../../features/worship/guides/guides-screen';
