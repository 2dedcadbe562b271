export { InheritanceResultScreen as default } from '../../../features/worship/inheritance/inheritance-result-screen';
