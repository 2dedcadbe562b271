export { SpotRoundScreen as default } from '../../../features/play/spot-the-difference/spot-round-screen';
