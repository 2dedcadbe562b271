export { CardFan } from './card-artwork';
