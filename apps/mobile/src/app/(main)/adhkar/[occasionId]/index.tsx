export { OccasionScreen as default } from '../../../../features/worship/adhkar/occasion-screen';
