export { SupplicationScreen as default } from '../../../../features/worship/adhkar/supplication-screen';
