export { ResultScreen as default } from '../../../../features/scan/halal/result-screen';
