export { WorkshopScreen as default } from '../../../features/play/mosque-builder/workshop/workshop-screen';
