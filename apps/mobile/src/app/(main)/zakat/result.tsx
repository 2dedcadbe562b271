export { ZakatResultScreen as default } from '../../../features/worship/zakat/zakat-result-screen';
