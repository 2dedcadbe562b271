export { ResultScreen as default } from '../../../../features/halal/result-screen';
