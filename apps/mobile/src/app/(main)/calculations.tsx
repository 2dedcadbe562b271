export { SavedCalculationsScreen as default } from '../../features/worship/calculations/saved-calculations-screen';
