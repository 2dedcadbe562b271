export { WorkshopScreen as default } from '../../../features/mosque-builder/workshop/workshop-screen';
