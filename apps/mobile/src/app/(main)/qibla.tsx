export { QiblaScreen as default } from '../../features/worship/qibla/qibla-screen';
