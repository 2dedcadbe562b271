export { QuoteCheckOffer } from './quote-check-offer';
