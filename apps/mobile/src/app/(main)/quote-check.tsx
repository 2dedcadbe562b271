export { QuoteCheckScreen as default } from '../../features/scan/quote-check/quote-check-screen';
