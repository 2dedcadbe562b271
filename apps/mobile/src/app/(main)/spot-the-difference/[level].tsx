export { SpotRoundScreen as default } from '../../../features/spot-the-difference';
