export { InheritanceScreen as default } from '../../../features/worship/inheritance/inheritance-screen';
