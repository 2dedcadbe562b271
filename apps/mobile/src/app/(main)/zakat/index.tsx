export { ZakatScreen as default } from '../../../features/worship/zakat/zakat-screen';
